import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../providers/ServicesContext';
import {showSnackbar} from '../../providers/SnackbarProvider';
import type {NoticeKind} from './PurchaseNotice';
import {useRestorePurchase} from './useRestorePurchase';
import {useUnlockPro} from './useUnlockPro';

interface BuyPro {
  buyPro: () => void;
  isBuying: boolean;
  /** The outcome of the last attempt, if it has to stay on screen. */
  notice: NoticeKind | null;
}

export function useBuyPro(): BuyPro {
  const {t} = useTranslation();
  const {billing} = useServices();
  const unlockPro = useUnlockPro();
  const {restorePurchase} = useRestorePurchase();

  async function buyPro(): Promise<NoticeKind | null> {
    const result = await billing.buy();
    if ('purchaseId' in result) {
      await unlockPro(result, t('paywall.unlocked'));
      return null;
    }
    switch (result.error) {
      case 'alreadyOwned':
        await restorePurchase(t('paywall.alreadyOwned'));
        return null;
      case 'offline':
        showSnackbar(t('common.offline'));
        return null;
      case 'cancelled':
        return null;
      case 'pending':
      case 'unavailable':
        return result.error;
      default:
        return 'failed';
    }
  }

  const {mutate, isPending, data} = useMutation({mutationFn: buyPro});
  return {buyPro: mutate, isBuying: isPending, notice: data ?? null};
}
