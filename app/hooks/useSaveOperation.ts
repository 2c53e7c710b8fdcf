import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '../providers/SnackbarProvider';

/** Returns a function that runs a write, tells the user if it rejects, and resolves to whether it succeeded. */
export function useSaveOperation(): (
  operation: () => Promise<unknown>,
) => Promise<boolean> {
  const {t} = useTranslation();
  return useCallback(
    async operation => {
      try {
        await operation();
        return true;
      } catch {
        showSnackbar(t('common.saveFailed'));
        return false;
      }
    },
    [t],
  );
}
