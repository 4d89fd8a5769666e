import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import type { usePurchase } from './usePurchase';

export function PurchaseActions({ price, pendingRequest, loadPrice, requestPurchase }: ReturnType<typeof usePurchase>) {
  const { t } = useTranslation();
  const isLoadingPrice = pendingRequest === 'price';
  return (
    <>
      {price === null ? (
        <Button
          label={t(isLoadingPrice ? 'paywall.loadingPrice' : 'common.retry')}
          isBusy={isLoadingPrice}
          onPress={loadPrice}
        />
      ) : (
        <Button
          label={t('paywall.buy', { price })}
          isBusy={pendingRequest === 'buy'}
          isDisabled={pendingRequest === 'restore'}
          onPress={() => requestPurchase('buy')}
        />
      )}
      <Button
        label={t('paywall.restore')}
        variant="text"
        isBusy={pendingRequest === 'restore'}
        isDisabled={pendingRequest === 'buy' || isLoadingPrice}
        onPress={() => requestPurchase('restore')}
      />
    </>
  );
}
