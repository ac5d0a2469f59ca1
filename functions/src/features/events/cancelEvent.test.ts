import { describe, expect, it, vi } from 'vitest';

import { auditCollection } from '@domain/audit/auditEntry';
import { notificationCollection } from '@domain/notifications/notification';
import { getRefundProgressContract } from '@domain/ticketing/contracts';
import { eventCancellationCollection } from '@domain/ticketing/eventCancellation';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time/durations';
import { expectRefusal } from '@test/server/expectRefusal';
import { expectConsistentSeats, setUpEvent, type EventFixture } from '@test/server/ticketing';
import { buildTicket } from '@dev/seed/factories';
import { buildOrder } from '@dev/seed/orderFactory';
import { orderCollection } from '@domain/ticketing/order';
import { getHolderCollection, ticketCollection } from '@domain/tickets/ticket';

const ORDER_COUNT = 2000;

/** Runs a job that terminates when it starts the transaction after `commitCount` committed ones. */
async function runInterruptedJob({ firestore, runJob }: EventFixture, jobName: string, commitCount: number) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  const runTransactionSpy = vi
    .spyOn(firestore, 'runTransaction')
    .mockImplementation((...args) =>
      runTransactionSpy.mock.calls.length > commitCount
        ? Promise.reject(new Error('Interrupted.'))
        : runTransaction(...args),
    );
  await expect(runJob(jobName)).rejects.toThrow('Interrupted.');
  runTransactionSpy.mockRestore();
}

describe('cancelEvent', () => {
  it('stops sales at once, cancels RSVPs, keeps the holders’ access and tells the waitlist', async () => {
    const fixture = await setUpEvent({ capacity: 1 });
    await fixture.createRsvp(fixture.ada);
    await fixture.joinWaitlist(fixture.banu);
    await fixture.cancelEvent();
    await fixture.cancelEvent();
    await expectRefusal(fixture.createRsvp(fixture.ada), 'event_cancelled');
    await expectRefusal(fixture.editEvent({ status: 'published' }), 'event_cancelled');

    await fixture.runJob('resumeEventCancellations');

    expect(await expectConsistentSeats(fixture)).toMatchObject({
      tickets: [{ status: 'cancelled' }],
      entries: [],
    });
    expect(await fixture.readHolderIds()).toEqual(['ada']);
    expect(await fixture.readInbox(fixture.ada)).toHaveLength(1);
    expect(await fixture.readInbox(fixture.banu)).toHaveLength(1);
    expect(await fixture.readCollection(auditCollection)).toMatchObject([{ action: 'event_cancelled' }]);
    expect(await fixture.readCollection(eventCancellationCollection)).toEqual([]);
  });

  it('refunds paid orders, fails unpaid ones, and tells each buyer and holder once', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    const { ada, banu, ceren } = fixture;
    const [ticket] = await fixture.readOrderTickets(await fixture.buyTickets(ada));
    await fixture.transferTicket(ada, ticket!.id, banu);
    await fixture.buyTickets(banu, 2);
    const { orderId: unpaidOrderId } = await fixture.createOrder(ceren);

    await fixture.cancelEvent();
    await fixture.runJob('resumeEventCancellations');

    expect((await expectConsistentSeats(fixture)).tickets).toMatchObject(
      Array(4).fill({ status: 'cancelled' }),
    );
    expect(await fixture.readOrder(unpaidOrderId)).toMatchObject({
      status: 'failed',
      failureReason: 'event_cancelled',
    });
    expect(await fixture.readRefunds()).toHaveLength(2);
    for (const member of [ada, banu, ceren]) {
      expect(await fixture.readInbox(member)).toMatchObject([
        { body: expect.stringContaining('refunded in full') },
      ]);
    }
  });

  it('refuses an event that has ended', async () => {
    const fixture = await setUpEvent({ startsAt: new Date(Date.now() - DAY_MS) });
    await expectRefusal(fixture.cancelEvent(), 'event_ended');
  });

  it(
    'finishes 2,000 orders after interruptions, with one refund and one notice per buyer',
    { timeout: 10 * MINUTE_MS },
    async () => {
      const fixture = await setUpEvent({
        priceMinor: 125_000,
        capacity: ORDER_COUNT,
        confirmedSeatCount: ORDER_COUNT,
      });
      const { eventId } = fixture;
      const buyers = await fixture.addMembers(ORDER_COUNT);
      const orders = buyers.map(({ id }) => buildOrder({ eventId, memberId: id, ticketIds: [id] }));
      await Promise.all([
        fixture.addDocuments(orderCollection, orders),
        fixture.addDocuments(
          ticketCollection,
          orders.map(({ id, memberId }) =>
            buildTicket({ id: memberId, eventId, memberId, kind: 'paid', orderId: id }),
          ),
        ),
        fixture.addDocuments(
          getHolderCollection(eventId),
          buyers.map(({ id }) => ({ id })),
        ),
      ]);
      const refundedPaymentsByKey = new Map<string, string>();
      fixture.refundPaymentSpy.mockImplementation(async ({ idempotencyKey, processorRef }) => {
        refundedPaymentsByKey.set(idempotencyKey, processorRef);
      });
      const readProgress = () => fixture.callFunction(getRefundProgressContract, fixture.admin, { eventId });

      await fixture.cancelEvent();
      await runInterruptedJob(fixture, 'resumeEventCancellations', 8);
      await runInterruptedJob(fixture, 'sendPendingNotices', 3);
      // The interruption falls between a batch's refunds and the commit that records them.
      const { refundedCount } = await readProgress();
      expect(refundedCount).toBeGreaterThan(0);
      expect(refundedCount).toBeLessThan(refundedPaymentsByKey.size);

      fixture.advanceClock(HOUR_MS);
      for (const jobName of ['resumeEventCancellations', 'retryRefunds', 'sendPendingNotices'])
        await fixture.runJob(jobName);

      expect(await readProgress()).toEqual({
        paymentCount: ORDER_COUNT,
        refundedCount: ORDER_COUNT,
        failingCount: 0,
      });
      expect([...refundedPaymentsByKey.values()].sort()).toEqual(
        orders.map(({ processorRef }) => processorRef).sort(),
      );
      const notifications = await fixture.readCollection(notificationCollection);
      expect(notifications.map(({ memberId }) => memberId).sort()).toEqual(buyers.map(({ id }) => id).sort());
      expect(fixture.sentMail.map(({ to }) => to).sort()).toEqual(buyers.map(({ email }) => email).sort());
      expect((await expectConsistentSeats(fixture)).event.confirmedSeatCount).toBe(0);
    },
  );
});
