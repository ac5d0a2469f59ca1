import { describe, expect, it } from 'vitest';

import { applyStoreEvent, createStoreSubscription } from '@dev/functions/billing/fakeStore';
import { createNotification, createReceipt } from '@dev/functions/billing/signedState';
import { memberCollection, profileCollection } from '@domain/members/member';
import { DAY_MS } from '@domain/time/durations';
import { MAX_RECEIPT_LENGTH, verifyPurchaseContract } from '@domain/vip/contracts';
import { subscriptionCollection, type StoreSubscription } from '@domain/vip/subscription';
import type { Dependencies } from '@server/lib/dependencies';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';

import { vipFeature } from '.';
import { receiveStoreNotification } from './receiveStoreNotification';

async function createVipServer(overrides?: Partial<Dependencies>) {
  const server = createTestServer(overrides);
  const member = await server.addMember();
  const purchase = createStoreSubscription(new Date());
  return {
    ...server,
    member,
    purchase,
    verifyReceipt: (caller = member, receipt = createReceipt(purchase)) =>
      server.callFunction(verifyPurchaseContract, caller, { receipt }),
    sendNotification: (state: StoreSubscription) =>
      receiveStoreNotification(server.dependencies, createNotification(state)),
    async expectVipExpiry(vipExpiresAt: Date | null, { id } = member) {
      const isVip = vipExpiresAt !== null;
      expect(await server.readDocument(memberCollection, id)).toMatchObject({
        vipExpiresAt,
        tier: isVip ? 'vip' : 'standard',
      });
      expect(await server.readDocument(profileCollection, id)).toMatchObject({ isVip });
    },
  };
}

describe('verifyPurchase', () => {
  it('grants VIP until the expiry in the receipt, however often it is sent', async () => {
    const server = await createVipServer();
    await server.verifyReceipt();
    expect(await server.verifyReceipt()).toEqual({ isActive: true });
    await server.expectVipExpiry(server.purchase.expiresAt);
    expect(await server.readCollection(subscriptionCollection)).toMatchObject([
      { memberId: server.member.id, status: 'active' },
    ]);
  });

  it('grants nothing for a forged, oversized or expired receipt', async () => {
    const server = await createVipServer();
    const [forgedPayload] = createReceipt({ ...server.purchase, expiresAt: new Date('2099-01-01') }).split(
      '.',
    );
    const [, signature] = createReceipt(server.purchase).split('.');
    await expectRefusal(
      server.verifyReceipt(server.member, `${forgedPayload}.${signature}`),
      'invalid_receipt',
    );
    await expectRefusal(
      server.verifyReceipt(server.member, 'x'.repeat(MAX_RECEIPT_LENGTH + 1)),
      'invalid_input',
    );
    server.advanceClock(31 * DAY_MS);
    expect(await server.verifyReceipt()).toEqual({ isActive: false });
    await server.expectVipExpiry(null);
  });

  it('grants nothing for the receipt of another member', async () => {
    const server = await createVipServer();
    const otherMember = await server.addMember();
    await server.verifyReceipt();
    await expectRefusal(server.verifyReceipt(otherMember), 'receipt_in_use');
    await server.expectVipExpiry(null, otherMember);
  });

  it('binds a receipt that two members send simultaneously to one of them', async () => {
    const server = await createVipServer();
    const otherMember = await server.addMember();
    await Promise.allSettled([server.verifyReceipt(), server.verifyReceipt(otherMember)]);
    const members = await server.readCollection(memberCollection);
    expect(members.map(({ tier }) => tier).sort()).toEqual(['standard', 'vip']);
  });

  it.each([true, false])(
    'grants nothing for a refunded receipt (verified earlier: %s)',
    async (wasVerified) => {
      const server = await createVipServer();
      if (wasVerified) await server.verifyReceipt();
      await server.sendNotification(applyStoreEvent(server.purchase, 'refund', new Date()));
      await server.expectVipExpiry(null);
      expect(await server.verifyReceipt()).toEqual({ isActive: false });
      await server.expectVipExpiry(null);
    },
  );

  it('fails closed without a Billing provider', async () => {
    const server = await createVipServer({ billing: null });
    await expectRefusal(server.verifyReceipt(), 'billing_unavailable');
    expect(await server.sendNotification(server.purchase)).toBe(503);
  });
});

describe('receiveStoreNotification', () => {
  it('keeps the newest state when notifications repeat and arrive out of order', async () => {
    const server = await createVipServer();
    await server.verifyReceipt();
    const lapse = applyStoreEvent(server.purchase, 'lapse', new Date());
    const renewal = applyStoreEvent(lapse, 'renew', new Date());
    for (const state of [renewal, lapse, renewal, server.purchase, lapse]) {
      expect(await server.sendNotification(state)).toBe(200);
      await server.expectVipExpiry(renewal.expiresAt);
    }
  });

  it('keeps VIP when only one of two subscriptions is refunded', async () => {
    const server = await createVipServer();
    const secondPurchase = {
      ...createStoreSubscription(new Date(Date.now() + DAY_MS)),
      store: 'google' as const,
    };
    await server.verifyReceipt(server.member, createReceipt(secondPurchase));
    await server.verifyReceipt();
    await server.expectVipExpiry(secondPurchase.expiresAt);
    await server.sendNotification(applyStoreEvent(secondPurchase, 'refund', new Date()));
    await server.expectVipExpiry(server.purchase.expiresAt);
  });
});

describe('expireSubscriptions', () => {
  it('keeps VIP until the grace period ends, and accepts a later renewal', async () => {
    const server = await createVipServer();
    const { getCurrentTime } = server.dependencies;
    await server.verifyReceipt();
    server.advanceClock(30 * DAY_MS);
    const grace = applyStoreEvent(server.purchase, 'grace', getCurrentTime());
    await server.sendNotification(grace);
    server.advanceClock(5 * DAY_MS);
    await server.runJob('expireSubscriptions');
    await server.expectVipExpiry(grace.expiresAt);

    server.advanceClock(DAY_MS);
    await server.runJob('expireSubscriptions');
    await server.expectVipExpiry(null);
    expect(await server.readCollection(subscriptionCollection)).toMatchObject([{ status: 'expired' }]);

    const renewal = applyStoreEvent(grace, 'renew', getCurrentTime());
    await server.sendNotification(renewal);
    await server.expectVipExpiry(renewal.expiresAt);
  });
});

it('exports a subscription, and releases it for a new account at erasure', async () => {
  const server = await createVipServer();
  await server.verifyReceipt();
  expect(await vipFeature.exportMemberData?.(server.dependencies, server.member)).toMatchObject({
    subscriptions: [server.purchase],
  });

  await server.firestore.doc(`members/${server.member.id}`).delete();
  await server.sendNotification(applyStoreEvent(server.purchase, 'cancel', new Date()));
  await vipFeature.eraseMemberData?.(server.dependencies, server.member);
  expect(await server.readCollection(memberCollection)).toEqual([]);
  expect(await server.readCollection(subscriptionCollection)).toMatchObject([{ memberId: null }]);
  expect(await server.verifyReceipt(await server.addMember())).toEqual({ isActive: true });
});
