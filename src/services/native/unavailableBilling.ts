import { type Billing, BillingError } from '../billing';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The app includes no store library, so it can neither grant premium nor confirm a refund. */
export const unavailableBilling: Billing = {
  getProduct: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  isPremium: rejectAsUnavailable,
};
