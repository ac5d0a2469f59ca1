import { create } from 'zustand';

import { callFunction } from '@/lib/backend/callFunction';
import type { Billing, VipProduct } from '@/lib/services/billing';
import type { Locale } from '@domain/locale';
import { formatMoney } from '@domain/money';

import {
  listFakeReceiptsContract,
  purchaseFakeSubscriptionContract,
} from '../../functions/billing/contracts';

export interface StoreSheetRequest {
  kind: 'purchase' | 'management';
  closeSheet: (isConfirmed: boolean) => void;
}

export const useStoreSheetStore = create<{ request: StoreSheetRequest | null }>(() => ({ request: null }));

function showStoreSheet(kind: StoreSheetRequest['kind']): Promise<boolean> {
  return new Promise<boolean>((closeSheet) =>
    useStoreSheetStore.setState({ request: { kind, closeSheet } }),
  ).finally(() => useStoreSheetStore.setState({ request: null }));
}

export function getFakeProduct(locale: Locale): VipProduct {
  return { store: 'apple', formattedPrice: formatMoney(34_999, 'TRY', locale), period: 'month' };
}

export const fakeBilling: Billing = {
  getProduct: (locale) => Promise.resolve(getFakeProduct(locale)),
  async purchase() {
    if (!(await showStoreSheet('purchase'))) return null;
    return (await callFunction(purchaseFakeSubscriptionContract, {})).receipt;
  },
  restore: async () => (await callFunction(listFakeReceiptsContract, {})).receipts,
  acknowledgePurchase: () => Promise.resolve(),
  async openManagementPage() {
    await showStoreSheet('management');
  },
};
