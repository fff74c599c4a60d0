export interface ReceiptVerifier {
  /** Gives undefined for a receipt that the store does not vouch for. */
  verify: (storeProductId: string, receipt: string) => Promise<{ transactionId: string } | undefined>;
}
