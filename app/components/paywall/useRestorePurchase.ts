import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useSetting} from '../../hooks/useSettings';
import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';
import {useChangeSettings} from '../settings/useChangeSettings';
import {useUnlockPro} from './useUnlockPro';

interface RestorePurchase {
  /** Shows the outcome in a snackbar. Only the store's `notOwned` removes Pro. */
  restorePurchase: (successMessage: string) => Promise<void>;
  isRestoring: boolean;
}

export function useRestorePurchase(): RestorePurchase {
  const {t} = useTranslation();
  const {billing} = useServices();
  const isPro = useSetting('isPro');
  const unlockPro = useUnlockPro();
  const changeSettings = useChangeSettings();

  async function handleNotOwned(): Promise<void> {
    if (!isPro) {
      showSnackbar(t('paywall.notOwned'));
    } else if (await changeSettings({isPro: false, purchaseId: null})) {
      showSnackbar(t('paywall.removed'));
    }
  }

  async function restorePurchase(successMessage: string): Promise<void> {
    const result = await billing.restore();
    if ('purchaseId' in result) {
      return unlockPro(result, successMessage);
    }
    switch (result.error) {
      case 'notOwned':
        return handleNotOwned();
      case 'cancelled':
        return;
      case 'offline':
        return showSnackbar(t('common.offline'));
      case 'pending':
        return showSnackbar(t('paywall.notices.pending'));
      default:
        return showSnackbar(t('paywall.restoreFailed'));
    }
  }

  const {mutateAsync, isPending} = useMutation({mutationFn: restorePurchase});
  return {restorePurchase: mutateAsync, isRestoring: isPending};
}
