import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { buildTicket } from '@dev/seed/factories';
import {
  checkInTicketContract,
  getGuestListChangesContract,
  getGuestListPageContract,
} from '@domain/checkIn/contracts';
import { hashQrToken } from '@domain/checkIn/guest';
import { decodeGuest } from '@domain/checkIn/guestRow';
import { buildGuestTicketsQuery } from '@domain/checkIn/queries';
import { setMemberStatusContract } from '@domain/membership/contracts';
import { cancelRsvpContract, createRsvpContract, transferTicketContract } from '@domain/ticketing/contracts';
import { ticketCollection } from '@domain/tickets/ticket';
import { MINUTE_MS } from '@domain/time/durations';
import { createTestServer } from '@test/server/testServer';

test('the pages hold every issued ticket of the event once, with hashes and masked emails', async () => {
  const server = createTestServer();
  const admin = await server.addMember({ role: 'admin', email: 'leyla@example.com' });
  const eventId = 'gala';
  const tickets = Array.from({ length: buildGuestTicketsQuery(eventId).limit + 1 }, () =>
    buildTicket({ eventId, memberId: admin.id }),
  );
  await server.addDocuments(ticketCollection, [
    ...tickets,
    buildTicket({ eventId, memberId: admin.id, status: 'pending_payment', issuedAt: null }),
    buildTicket({ eventId: 'another-event', memberId: admin.id }),
  ]);

  const firstPage = await server.callFunction(getGuestListPageContract, admin, { eventId });
  const lastPage = await server.callFunction(getGuestListPageContract, admin, {
    eventId,
    afterTicketId: firstPage.lastTicketId,
  });

  const guests = [...firstPage.guestRows, ...lastPage.guestRows].map(decodeGuest);
  expect(lastPage.lastTicketId).toBeNull();
  expect(guests.map(({ tokenHash }) => tokenHash).sort()).toEqual(
    tickets.map(({ qrToken }) => hashQrToken(qrToken)).sort(),
  );
  expect(JSON.stringify(guests)).not.toMatch(new RegExp(`${tickets[0]!.qrToken}|${admin.email}`));
});

test('the changes hold sales, check-ins, transfers, cancellations and suspensions, and nothing else', async () => {
  const server = createTestServer();
  const { id: eventId } = await server.addEvent();
  const admin = await server.addMember({ role: 'admin' });
  async function addHolder(firstName: string) {
    const member = await server.addMember({ firstName });
    return { ...member, ...(await server.callFunction(createRsvpContract, member, { eventId })) };
  }
  await addHolder('Unchanged');
  const arrived = await addHolder('Arrived');
  const sender = await addHolder('Sender');
  const cancelled = await addHolder('Cancelled');
  const suspended = await addHolder('Suspended');
  const recipient = await server.addMember({ firstName: 'Recipient' });
  server.advanceClock(MINUTE_MS);
  const { syncCursor, guestRows } = await server.callFunction(getGuestListPageContract, admin, { eventId });
  const oldTokenHash = guestRows.map(decodeGuest).find(({ id }) => id === sender.ticketId)?.tokenHash;

  await addHolder('Buyer');
  await server.callFunction(checkInTicketContract, admin, {
    eventId,
    scanId: randomUUID(),
    ticketId: arrived.ticketId,
  });
  await server.callFunction(transferTicketContract, sender, {
    ticketId: sender.ticketId,
    recipientId: recipient.id,
  });
  await server.callFunction(cancelRsvpContract, cancelled, { eventId });
  await server.callFunction(setMemberStatusContract, admin, {
    memberIds: [suspended.id],
    status: 'suspended',
    reason: 'Spam',
  });
  server.advanceClock(MINUTE_MS);
  const changes = await server.callFunction(getGuestListChangesContract, admin, {
    eventId,
    changedSince: syncCursor,
  });

  const guests = changes.guestRows.map(decodeGuest);
  expect(guests.sort((left, right) => left.holderName.localeCompare(right.holderName))).toMatchObject([
    { holderName: 'Arrived', status: 'checked_in' },
    { holderName: 'Buyer', status: 'valid' },
    { holderName: 'Cancelled', status: 'cancelled' },
    { holderName: 'Recipient', revokedTokenHashes: [oldTokenHash] },
    { holderName: 'Suspended', isHolderSuspended: true },
  ]);
  expect(
    await server.callFunction(getGuestListChangesContract, admin, {
      eventId,
      changedSince: changes.syncCursor,
    }),
  ).toMatchObject({ guestRows: [] });
});
