import type { Purchase } from '@shared/api/billing';

export interface StoreProduct {
  storeProductId: string;
  /** As the store words it, in the buyer's currency. */
  price: string;
}

/** An app store's billing. Only the server turns a purchase into a subscription. */
export interface BillingService {
  listPlans(): Promise<StoreProduct[]>;
  /** Null when the buyer cancels; rejects when the payment fails. */
  purchase(storeProductId: string): Promise<Purchase | null>;
  /** The buyer's current purchases. */
  restore(): Promise<Purchase[]>;
}
