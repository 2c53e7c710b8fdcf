import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useConfirmation} from '../providers/ConfirmationProvider';

/**
 * Asks before the screen is left, by any route, while `hasUnsavedChanges`.
 * Call the returned function after a save or a delete to leave without the question.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({data}) => {
    const canLeave =
      isDisabledRef.current ||
      (await requestConfirmation({
        title: t('unsavedChanges.title'),
        message: t('unsavedChanges.message'),
        confirmLabel: t('unsavedChanges.discard'),
        cancelLabel: t('unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
