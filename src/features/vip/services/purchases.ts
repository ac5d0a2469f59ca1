import { z } from 'zod';

import { callFunction } from '@/lib/backend/callFunction';
import type { Billing } from '@/lib/services/billing';
import { defineDurableMemberValue } from '@/lib/storage/memberStorage';
import { runSystemPrompt } from '@/lib/systemPrompt';
import { verifyPurchaseContract } from '@domain/vip/contracts';

/**
 * True once the member has bought, restored or held VIP on this device. Until then reconciliation is
 * skipped, because it could only claim the purchase of somebody else who uses the device.
 */
export const isReconciliationEnabled = defineDurableMemberValue(
  'isReconciliationEnabled',
  z.boolean(),
  false,
);

/** Resolves to whether any of `receipts` grants VIP. */
export async function verifyReceipts(billing: Billing, receipts: readonly string[]): Promise<boolean> {
  let hasActiveSubscription = false;
  for (const receipt of receipts) {
    const { isActive } = await callFunction(verifyPurchaseContract, { receipt });
    await billing.acknowledgePurchase(receipt);
    hasActiveSubscription ||= isActive;
  }
  return hasActiveSubscription;
}

/** Resolves to the receipt, or to `null` when the member cancels. */
export async function requestPurchase(billing: Billing): Promise<string | null> {
  const previousValue = isReconciliationEnabled.getValue();
  // Stored first, because the app can be terminated while the store's sheet is open.
  await isReconciliationEnabled.setValue(true);
  const receipt = await runSystemPrompt(() => billing.purchase());
  if (receipt === null) await isReconciliationEnabled.setValue(previousValue);
  return receipt;
}

/** Resolves to whether the store account has an active subscription. */
export async function restorePurchases(billing: Billing): Promise<boolean> {
  await isReconciliationEnabled.setValue(true);
  return verifyReceipts(billing, await billing.restore());
}
