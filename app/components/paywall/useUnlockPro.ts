import {useTranslation} from 'react-i18next';

import {useUpdateSettings} from '../../hooks/useSettings';
import {showSnackbar} from '../../providers/SnackbarProvider';
import type {Purchase} from '../../services/platform/Billing';

/** Returns a function that stores a confirmed `purchase` and shows `successMessage`. It never rejects. */
export function useUnlockPro(): (
  purchase: Purchase,
  successMessage: string,
) => Promise<void> {
  const {t} = useTranslation();
  const updateSettings = useUpdateSettings();
  return async ({purchaseId}, successMessage) => {
    try {
      await updateSettings({isPro: true, purchaseId});
      showSnackbar(successMessage);
    } catch {
      showSnackbar(t('paywall.unlockFailed'));
    }
  };
}
