import { expect, test } from 'vitest';

import { buildTicket } from '@dev/seed/factories';
import { buildOrder } from '@dev/seed/orderFactory';
import { auditCollection } from '@domain/audit/auditEntry';
import { exportGuestListContract, getEventStatisticsContract } from '@domain/dashboard/contracts';
import { orderCollection, type Order } from '@domain/ticketing/order';
import { ticketCollection, type Ticket } from '@domain/tickets/ticket';
import { addMilliseconds, MINUTE_MS } from '@domain/time/durations';
import { createTestServer } from '@test/server/testServer';

const startsAt = new Date('2027-01-14T16:30:00Z');

async function createDashboard(tickets: Partial<Ticket>[], orders: Partial<Order>[] = []) {
  const server = createTestServer();
  const admin = await server.addMember({ role: 'admin', firstName: 'Leyla', email: 'leyla@example.com' });
  const { id: eventId } = await server.addEvent({ startsAt });
  const owner = { eventId, memberId: admin.id };
  await server.addDocuments(
    ticketCollection,
    tickets.map((fields) => buildTicket({ ...owner, ...fields })),
  );
  await server.addDocuments(
    orderCollection,
    orders.map((fields) => buildOrder({ ...owner, ...fields })),
  );
  return { server, admin, eventId };
}

test('an event without tickets has zero statistics', async () => {
  const { server, admin, eventId } = await createDashboard([]);
  expect(await server.callFunction(getEventStatisticsContract, admin, { eventId })).toEqual({
    checkedInCount: 0,
    conflictCount: 0,
    revenueMinor: 0,
    refundCount: 0,
    arrivalBuckets: [],
  });
});

test('the statistics count this event’s arrivals, kept payments and refunds', async () => {
  const { server, admin, eventId } = await createDashboard(
    [
      ...[-10, -5, -1, 0, 20].map((minutes) => ({
        status: 'checked_in' as const,
        checkedInAt: addMilliseconds(startsAt, minutes * MINUTE_MS),
      })),
      { status: 'valid' },
      { status: 'checked_in', checkedInAt: startsAt, eventId: 'another-event' },
    ],
    [
      { status: 'paid', amountMinor: 850 },
      { status: 'paid', amountMinor: 1700 },
      { status: 'paid', amountMinor: 1, refundStatus: 'queued' },
      { status: 'refunded', amountMinor: 2, refundStatus: 'done' },
      { status: 'created', amountMinor: 4 },
      { status: 'paid', amountMinor: 8, eventId: 'another-event' },
    ],
  );

  const { arrivalBuckets, ...totals } = await server.callFunction(getEventStatisticsContract, admin, {
    eventId,
  });

  expect(totals).toEqual({ checkedInCount: 5, conflictCount: 0, revenueMinor: 2550, refundCount: 2 });
  expect(arrivalBuckets.map(({ arrivalCount }) => arrivalCount)).toEqual([
    1, 2, 1, 0, 0, 0, 1, 0, 0, 0, 0, 0,
  ]);
});

test('the export starts with a BOM, keeps each name as text in one cell, and is audited', async () => {
  const { server, admin, eventId } = await createDashboard([
    { holderName: 'Çağla Şen', reference: '234E56', status: 'checked_in', checkedInAt: startsAt },
    { holderName: '=1+1', reference: 'K7M4QX', isGuest: true },
    { holderName: 'Ay, "Su"', reference: 'P2D8WN', status: 'refunded' },
    { holderName: 'Unpaid', status: 'pending_payment', issuedAt: null },
  ]);

  const { csvText } = await server.callFunction(exportGuestListContract, admin, {
    eventId,
    locale: 'en',
    delimiter: ',',
  });

  expect(csvText.split('\r\n')).toEqual([
    '\uFEFF"Name","Guest of","Email","Reference","Status","Checked in at"',
    `"'=1+1","Leyla","leyla@example.com","K7M 4QX","Valid",`,
    '"Ay, ""Su""",,"leyla@example.com","P2D 8WN","Refunded",',
    '"Çağla Şen",,"leyla@example.com","234 E56","Checked in","2027-01-14 19:30"',
    '',
  ]);
  expect(await server.readCollection(auditCollection)).toMatchObject([
    { action: 'guest_list_exported', targetId: eventId },
  ]);
});

test('the export for Turkish Excel uses semicolons', async () => {
  const { server, admin, eventId } = await createDashboard([{ holderName: 'Ay; Su', reference: 'K7M4QX' }]);
  const { csvText } = await server.callFunction(exportGuestListContract, admin, {
    eventId,
    locale: 'tr',
    delimiter: ';',
  });
  expect(csvText.split('\r\n')).toEqual([
    '\uFEFF"Ad";"Davet eden";"E-posta";"Bilet kodu";"Durum";"Giriş zamanı"',
    '"Ay; Su";;"leyla@example.com";"K7M 4QX";"Geçerli";',
    '',
  ]);
});
