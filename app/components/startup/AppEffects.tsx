import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isRightToLeft} from '../../domain/locales';
import {useLocale} from '../../providers/LocaleProvider';
import {useServices} from '../../providers/ServicesContext';
import type {Purchase} from '../../services/platform/Billing';
import {useUnlockPro} from '../paywall/useUnlockPro';
import {DirectionPrompt} from './DirectionPrompt';

/** Reacts, on any screen, to a purchase completed outside `buy()` and to a language of the other direction. */
export function AppEffects(): ReactElement | null {
  const {t} = useTranslation();
  const {billing, device} = useServices();
  const locale = useLocale();
  const unlockPro = useUnlockPro();

  const storePurchase = useEffectEvent((purchase: Purchase) =>
    unlockPro(purchase, t('paywall.unlocked')),
  );
  useEffect(
    () => billing.addPurchaseListener(purchase => storePurchase(purchase)),
    [billing],
  );

  return isRightToLeft(locale) === device.isRightToLeft() ? null : (
    <DirectionPrompt key={locale} />
  );
}
