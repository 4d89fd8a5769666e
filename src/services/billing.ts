import type { ComponentType } from 'react';

export interface Product {
  /** Formatted by the store, for example `€9.99`. */
  price: string;
}

export type BillingFailure = 'unavailable' | 'failed' | 'timeout' | 'refused';

export class BillingError extends Error {
  constructor(readonly reason: BillingFailure) {
    super(`Billing request did not complete: ${reason}`);
    this.name = 'BillingError';
  }
}

export type BuyResult = { status: 'purchased'; purchaseToken: string } | { status: 'cancelled' };
export type RestorePurchaseResult = { status: 'purchased'; purchaseToken: string } | { status: 'notOwned' };

/** The one-time premium product. Every method rejects with `BillingError` when the store gives no answer. */
export interface Billing {
  getProduct(): Promise<Product>;
  buy(): Promise<BuyResult>;
  restore(): Promise<RestorePurchaseResult>;
  /** Resolves with false only when the store confirms that the product is not owned, as after a refund. */
  isPremium(): Promise<boolean>;
}

export interface AdBannerProps {
  onLoad: () => void;
  onError: () => void;
}

/** Loads and draws one banner. Its slot stays collapsed until `onLoad`. */
export type AdBanner = ComponentType<AdBannerProps>;
