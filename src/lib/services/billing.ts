import type { Locale } from '@domain/locale';
import type { StoreName } from '@domain/vip/subscription';

export interface VipProduct {
  store: StoreName;
  /** The price of one period in the store account's currency. */
  formattedPrice: string;
  period: 'month' | 'year';
}

/** The device's app store. A receipt is opaque text that only the functions' `Billing` provider can verify. */
export interface Billing {
  getProduct: (locale: Locale) => Promise<VipProduct>;
  /** Resolves to the store's receipt, also for an existing subscription, or to `null` when the member cancels. */
  purchase: () => Promise<string | null>;
  /** Resolves to the receipts of the store account's current subscriptions. It runs at app start, so it must not prompt. */
  restore: () => Promise<string[]>;
  /** Tells the store that VIP was granted; Google Play refunds an unacknowledged purchase. Must be idempotent. */
  acknowledgePurchase: (receipt: string) => Promise<void>;
  openManagementPage: () => Promise<void>;
}
