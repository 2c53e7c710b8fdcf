import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../providers/ServicesContext';
import {Button} from '../../ui/Button';
import {PurchaseNotice} from './PurchaseNotice';
import {useBuyPro} from './useBuyPro';
import {useRestorePurchase} from './useRestorePurchase';

export function PurchaseActions(): ReactElement {
  const {t} = useTranslation();
  const {billing} = useServices();
  const {buyPro, isBuying, notice} = useBuyPro();
  const {restorePurchase, isRestoring} = useRestorePurchase();
  const {
    data: priceResult,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['proPrice'],
    queryFn: () => billing.getPrice(),
    // The store is asked again each time the Paywall opens.
    gcTime: 0,
  });

  return (
    <>
      {priceResult && 'price' in priceResult ? (
        <>
          {notice && <PurchaseNotice kind={notice} />}
          <Button
            label={t('paywall.buy', {price: priceResult.price})}
            isLoading={isBuying}
            isDisabled={isRestoring}
            onPress={buyPro}
          />
        </>
      ) : (
        <>
          {priceResult && (
            <PurchaseNotice
              kind={priceResult.error === 'offline' ? 'offline' : 'unavailable'}
            />
          )}
          <Button
            label={t(isFetching ? 'paywall.loadingPrice' : 'common.retry')}
            isLoading={isFetching}
            onPress={refetch}
          />
        </>
      )}
      <Button
        variant="text"
        label={t('paywall.restore')}
        isLoading={isRestoring}
        isDisabled={isBuying}
        onPress={() => restorePurchase(t('paywall.restored'))}
      />
    </>
  );
}
