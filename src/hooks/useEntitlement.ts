import { useCallback, useEffect } from 'react';
import { FREE_ENTITLEMENT, toTimestamp, type Entitlement } from '../diary';
import type { Services } from '../services';
import type { DiaryStore } from '../storage';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';
import { useStore, useStoreState } from './useStore';

export function createPremiumEntitlement(purchaseToken: string | null, now: Date): Entitlement {
  return { premium: true, purchaseToken, verifiedAt: toTimestamp(now) };
}

async function refreshEntitlement(store: DiaryStore, { billing, clock }: Services) {
  const state = store.getState();
  if (state.status !== 'ready') {
    return;
  }
  const previous = state.data.entitlement;
  const isPremium = await billing.isPremium();
  if (isPremium !== previous.premium) {
    const entitlement = isPremium ? createPremiumEntitlement(null, clock.getNow()) : FREE_ENTITLEMENT;
    // A purchase that completed during the request is newer than the answer.
    await store.commit((data) => (data.entitlement === previous ? { ...data, entitlement } : data));
  }
}

/** Asks the store at launch and on foreground. A confirmed refund removes premium; no answer changes nothing. */
export function useEntitlementRefresh(): void {
  const store = useStore();
  const services = useServices();
  const isReady = useStoreState((state) => state.status === 'ready');

  const requestRefresh = useCallback(() => {
    refreshEntitlement(store, services).catch(() => undefined);
  }, [store, services]);

  useEffect(requestRefresh, [requestRefresh, isReady]);
  useOnForeground(requestRefresh);
}
