import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createPremiumEntitlement, useCommit, useServices } from '../../hooks';
import { BillingError, type BillingFailure } from '../../services';

type PurchaseRequest = 'buy' | 'restore';
export type PurchaseProblem = BillingFailure | 'cancelled' | 'notOwned';

function getFailure(error: unknown): BillingFailure {
  return error instanceof BillingError ? error.reason : 'failed';
}

/** Loads the price and runs purchases. Only a `purchased` result changes the entitlement. */
export function usePurchase() {
  const { t } = useTranslation();
  const { billing, clock } = useServices();
  const commit = useCommit();
  const [price, setPrice] = useState<string | null>(null);
  const [pendingRequest, setPendingRequest] = useState<PurchaseRequest | 'price' | null>('price');
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);

  const runRequest = useCallback(async (request: PurchaseRequest | 'price', task: () => Promise<void>) => {
    setProblem(null);
    setPendingRequest(request);
    await task().catch((error) => setProblem(request === 'price' ? 'unavailable' : getFailure(error)));
    setPendingRequest(null);
  }, []);

  const loadPrice = useCallback(() => {
    runRequest('price', async () => setPrice((await billing.getProduct()).price));
  }, [billing, runRequest]);
  useEffect(loadPrice, [loadPrice]);

  function requestPurchase(request: PurchaseRequest) {
    runRequest(request, async () => {
      const result = await billing[request]();
      if (result.status !== 'purchased') {
        setProblem(result.status);
        return;
      }
      const entitlement = createPremiumEntitlement(result.purchaseToken, clock.getNow());
      await commit((data) => ({ ...data, entitlement }), t('paywall.unlocked'));
    });
  }

  return { price, pendingRequest, problem, loadPrice, requestPurchase };
}
