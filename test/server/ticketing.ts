import { randomUUID } from 'node:crypto';

import { expect, vi } from 'vitest';

import { completeFakePaymentContract, fakeRefundCollection } from '@dev/functions/payments';
import { buildMember } from '@dev/seed/factories';
import { writeMembers } from '@dev/seed/seeder';
import type { CallableRequest } from '@domain/callable';
import { saveEventContract } from '@domain/events/contracts';
import { eventCollection, type ClubEvent } from '@domain/events/event';
import { memberCollection, type Member } from '@domain/members/member';
import { notificationCollection } from '@domain/notifications/notification';
import {
  cancelEventContract,
  cancelRsvpContract,
  createOrderContract,
  createRsvpContract,
  joinWaitlistContract,
  leaveWaitlistContract,
  refundOrderContract,
  transferTicketContract,
} from '@domain/ticketing/contracts';
import { DELETED_MEMBER_ID, orderCollection } from '@domain/ticketing/order';
import { waitlistEntryCollection } from '@domain/ticketing/waitlistEntry';
import { getHolderCollection, isTicketConfirmed, ticketCollection } from '@domain/tickets/ticket';

import { createTestServer } from './testServer';

type OrderOptions = Partial<CallableRequest<typeof createOrderContract>>;

/** A test server with one event, an admin and three members, and the seat callables bound to that event. */
export async function setUpEvent(eventOverrides: Partial<ClubEvent> = {}) {
  const server = createTestServer();
  const { callFunction, readCollection, readDocument } = server;
  const admin = buildMember({ role: 'admin' });
  const ada = buildMember({ id: 'ada', firstName: 'Ada' });
  const banu = buildMember({ id: 'banu', firstName: 'Banu' });
  const ceren = buildMember({ id: 'ceren', firstName: 'Ceren' });
  await writeMembers(server.firestore, [admin, ada, banu, ceren]);
  const event = await server.addEvent(eventOverrides);
  const eventId = event.id;
  const processor = server.dependencies.paymentProcessor!;

  const readEvent = async () => (await readDocument(eventCollection, eventId))!;
  const createOrder = (member: Member, quantity = 1, options: OrderOptions = {}) =>
    callFunction(createOrderContract, member, { eventId, quantity, requestId: randomUUID(), ...options });
  const completePayment = (orderId: string, outcome: 'paid' | 'failed' = 'paid') =>
    callFunction(completeFakePaymentContract, null, { orderId, outcome });

  return {
    ...server,
    admin,
    ada,
    banu,
    ceren,
    event,
    eventId,
    createCheckoutSpy: vi.spyOn(processor, 'createCheckout'),
    refundPaymentSpy: vi.spyOn(processor, 'refundPayment'),
    readEvent,
    createOrder,
    completePayment,
    createRsvp: (member: Member) => callFunction(createRsvpContract, member, { eventId }),
    cancelRsvp: (member: Member) => callFunction(cancelRsvpContract, member, { eventId }),
    joinWaitlist: (member: Member) => callFunction(joinWaitlistContract, member, { eventId }),
    leaveWaitlist: (member: Member) => callFunction(leaveWaitlistContract, member, { eventId }),
    refundOrder: (orderId: string) => callFunction(refundOrderContract, admin, { orderId }),
    cancelEvent: () => callFunction(cancelEventContract, admin, { eventId }),
    transferTicket: (sender: { id: string }, ticketId: string, recipient: { id: string }) =>
      callFunction(transferTicketContract, sender, { ticketId, recipientId: recipient.id }),
    async editEvent(changes: Partial<ClubEvent>) {
      const input = JSON.parse(JSON.stringify({ ...(await readEvent()), ...changes, eventId }));
      await callFunction(saveEventContract, admin, input);
    },
    async buyTickets(member: Member, quantity = 1, options?: OrderOptions) {
      const { orderId } = await createOrder(member, quantity, options);
      await completePayment(orderId);
      return orderId;
    },
    async addMembers(memberCount: number) {
      const members = Array.from({ length: memberCount }, () => buildMember());
      await server.addDocuments(memberCollection, members);
      return members;
    },
    updateMember: (member: Member, changes: Partial<Member>) =>
      server.addDocuments(memberCollection, [{ ...member, ...changes }]),
    readOrder: async (orderId: string) => (await readDocument(orderCollection, orderId))!,
    readTicket: async (ticketId: string) => (await readDocument(ticketCollection, ticketId))!,
    readOrderTickets: async (orderId: string) =>
      (await readCollection(ticketCollection))
        .filter((ticket) => ticket.orderId === orderId)
        .sort((left, right) => left.orderPosition - right.orderPosition),
    readHolderIds: async () => (await readCollection(getHolderCollection(eventId))).map(({ id }) => id),
    readRefunds: () => readCollection(fakeRefundCollection),
    /** Each entry's status, by member id. */
    readWaitlist: async () =>
      Object.fromEntries(
        (await readCollection(waitlistEntryCollection)).map(({ memberId, status }) => [memberId, status]),
      ),
    /** Sends the queued notices, then returns the English text of the member's inbox. */
    async readInbox(member: Member) {
      await server.runJob('sendPendingNotices');
      return (await readCollection(notificationCollection))
        .filter(({ memberId }) => memberId === member.id)
        .map(({ text }) => text.en);
    },
  };
}

export type EventFixture = Awaited<ReturnType<typeof setUpEvent>>;

/** Asserts that the event's counters and holders equal its documents, and returns those documents. */
export async function expectConsistentSeats(fixture: EventFixture) {
  const [event, tickets, orders, entries, holderIds] = await Promise.all([
    fixture.readEvent(),
    fixture.readCollection(ticketCollection),
    fixture.readCollection(orderCollection),
    fixture.readCollection(waitlistEntryCollection),
    fixture.readHolderIds(),
  ]);
  const countByStatus = (status: string) =>
    [...tickets, ...entries].filter((document) => document.status === status).length;
  const confirmedTickets = tickets.filter(isTicketConfirmed);
  const attendeeIds = [...new Set(confirmedTickets.map(({ memberId }) => memberId))]
    .filter((memberId) => memberId !== DELETED_MEMBER_ID)
    .sort();

  expect(event).toMatchObject({
    confirmedSeatCount: confirmedTickets.length,
    heldSeatCount: countByStatus('pending_payment') + countByStatus('offered'),
    waitingCount: countByStatus('waiting'),
  });
  expect(event.confirmedSeatCount + event.heldSeatCount).toBeLessThanOrEqual(event.capacity);
  expect(holderIds).toEqual(event.status === 'cancelled' ? expect.arrayContaining(attendeeIds) : attendeeIds);
  return { event, tickets, orders, entries };
}

/** `accepted` or the refusal reason of each request. Any other error rejects. */
export function collectOutcomes(requests: Promise<unknown>[]): Promise<string[]> {
  return Promise.all(
    requests.map((request) =>
      request.then(
        () => 'accepted',
        (error) => error.details?.reason ?? Promise.reject(error),
      ),
    ),
  );
}
