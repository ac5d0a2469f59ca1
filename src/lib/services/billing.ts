export interface Billing {
  /** Resolves to the store's receipt, or to `null` when the member cancels. */
  purchase: () => Promise<string | null>;
  /** Resolves to the receipts of the store account's subscriptions. */
  restore: () => Promise<string[]>;
}
