import { BillingError, type Billing, type BillingFailure } from '../../src/services';
import type { Outcomes, OutcomeStore } from './outcomes';

export const FAKE_PURCHASE_TOKEN = 'fake-purchase-token';

const FAILURES: Partial<Record<Outcomes['billing'], BillingFailure>> = {
  fail: 'failed',
  timeout: 'timeout',
  refuse: 'refused',
  unavailable: 'unavailable',
};

/** `getProduct` rejects only while the store is `unavailable`, so that the other failures can be reached by buying. */
export function createFakeBilling(outcomes: OutcomeStore): Billing {
  const isOwned = () => outcomes.get().ownership === 'owned';

  function throwConfiguredFailure(): void {
    const failure = FAILURES[outcomes.get().billing];
    if (failure) {
      throw new BillingError(failure);
    }
  }

  return {
    async getProduct() {
      if (outcomes.get().billing === 'unavailable') {
        throw new BillingError('unavailable');
      }
      return { price: '€9.99' };
    },
    async buy() {
      throwConfiguredFailure();
      if (outcomes.get().billing === 'cancel') {
        return { status: 'cancelled' };
      }
      outcomes.set({ ownership: 'owned' });
      return { status: 'purchased', purchaseToken: FAKE_PURCHASE_TOKEN };
    },
    async restore() {
      throwConfiguredFailure();
      return isOwned() ? { status: 'purchased', purchaseToken: FAKE_PURCHASE_TOKEN } : { status: 'notOwned' };
    },
    async isPremium() {
      throwConfiguredFailure();
      return isOwned();
    },
  };
}
