import { describe, expect, it } from 'vitest';

import { grantsVip, storeSubscriptionSchema } from '@domain/vip/subscription';
import type { Billing, StoreNotificationRequest } from '@server/lib/providers/billing';

/** A new subscription in the store's sandbox. */
export interface SandboxPurchase {
  billing: Billing;
  receipt: string;
  /** Causes `event` in the sandbox, and resolves to the request that the store sends for it. */
  triggerNotification: (
    event: 'renew' | 'cancel' | 'grace' | 'lapse' | 'refund',
  ) => Promise<StoreNotificationRequest>;
}

function alterMiddleCharacter(text: string) {
  const index = Math.floor(text.length / 2);
  return text.slice(0, index) + (text[index] === 'A' ? 'B' : 'A') + text.slice(index + 1);
}

/** Declares the tests that every `Billing` adapter must pass. */
export function describeBillingContract(adapterName: string, createPurchase: () => Promise<SandboxPurchase>) {
  describe(`Billing contract: ${adapterName}`, () => {
    it('verifies a receipt repeatedly as one active subscription', async () => {
      const { billing, receipt } = await createPurchase();
      const state = storeSubscriptionSchema.parse(await billing.verifyPurchase(receipt));
      expect(grantsVip(state, new Date())).toBe(true);
      expect(await billing.verifyPurchase(receipt)).toMatchObject({
        originalTransactionId: state.originalTransactionId,
        status: 'active',
        willRenew: true,
      });
    });

    it('resolves to null for an altered, truncated or malformed receipt', async () => {
      const { billing, receipt } = await createPurchase();
      for (const invalidReceipt of [alterMiddleCharacter(receipt), receipt.slice(0, -8), '{}', '.']) {
        expect(await billing.verifyPurchase(invalidReceipt)).toBeNull();
      }
    });

    it('resolves to null for an altered or empty notification', async () => {
      const { billing, triggerNotification } = await createPurchase();
      const { rawBody, headers } = await triggerNotification('renew');
      for (const body of [alterMiddleCharacter(rawBody.toString()), '']) {
        expect(await billing.onStoreNotification({ rawBody: Buffer.from(body), headers })).toBeNull();
      }
    });

    it.each([
      ['renew', { status: 'active', willRenew: true }],
      ['cancel', { status: 'active', willRenew: false }],
      ['grace', { status: 'grace' }],
      ['lapse', { status: 'expired' }],
      ['refund', { status: 'expired' }],
    ] as const)('decodes %s as a newer state of the same subscription', async (event, expectedFields) => {
      const { billing, receipt, triggerNotification } = await createPurchase();
      const { store, originalTransactionId, signedAt, expiresAt } = (await billing.verifyPurchase(receipt))!;
      const state = storeSubscriptionSchema.parse(
        await billing.onStoreNotification(await triggerNotification(event)),
      );

      expect(state).toMatchObject({ ...expectedFields, store, originalTransactionId });
      expect(state.signedAt.getTime()).toBeGreaterThan(signedAt.getTime());
      expect(grantsVip(state, new Date())).toBe(expectedFields.status !== 'expired');
      if (event === 'renew') expect(state.expiresAt.getTime()).toBeGreaterThan(expiresAt.getTime());
    });
  });
}
