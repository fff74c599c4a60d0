export interface Payment {
  /** The store's own, new for each renewal. */
  transactionId: string;
  /** The end of the paid time, where the store gives it. Otherwise the payment adds one period. */
  paidUntil?: number;
}

export interface ReceiptVerifier {
  /** Gives undefined unless the store vouches for a payment for this very product. */
  verify: (storeProductId: string, receipt: string) => Promise<Payment | undefined>;
}
