import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { buildTicket } from '@dev/seed/factories';
import { auditCollection } from '@domain/audit/auditEntry';
import type { CallableRequest } from '@domain/callable';
import { checkInTicketContract, undoCheckInContract } from '@domain/checkIn/contracts';
import { decodeGuest } from '@domain/checkIn/guestRow';
import { scanCollection } from '@domain/checkIn/scan';
import { buildQrText } from '@domain/tickets/qrText';
import { ticketCollection, type Ticket } from '@domain/tickets/ticket';
import { addMilliseconds, MINUTE_MS } from '@domain/time/durations';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';

import { eraseMemberData, exportMemberData } from './memberData';

const OLD_TOKEN = 'o'.repeat(32);
const offlineTime = addMilliseconds(new Date(), -20 * MINUTE_MS);
const scannedOfflineAt = offlineTime.toISOString();

async function createDoor(ticketOverrides: Partial<Ticket> = {}) {
  const server = createTestServer();
  const [admin, holder, event] = await Promise.all([
    server.addMember({ role: 'admin' }),
    server.addMember({ firstName: 'Defne' }),
    server.addEvent(),
  ]);
  const ticket = buildTicket({
    eventId: event.id,
    memberId: holder.id,
    holderName: 'Defne',
    ...ticketOverrides,
  });
  await server.addDocuments(ticketCollection, [ticket]);
  return {
    server,
    holder,
    event,
    ticket,
    scanTicket: (input: Partial<CallableRequest<typeof checkInTicketContract>> = {}, caller = admin) =>
      server.callFunction(checkInTicketContract, caller, {
        eventId: event.id,
        scanId: randomUUID(),
        qrText: buildQrText(ticket),
        ...input,
      }),
    undoScan: (scanId: string | null) =>
      server.callFunction(undoCheckInContract, admin, { ticketId: ticket.id, scanId }),
    readTicket: async () => (await server.readDocument(ticketCollection, ticket.id))!,
    readCategories: async () =>
      (await server.readCollection(scanCollection)).map(({ category }) => category).sort(),
  };
}

test('the first scan checks in, the second reports its time, and neither writes the event', async () => {
  const { server, event, ticket, scanTicket, readTicket, readCategories } = await createDoor();
  const readEventVersion = async () => (await server.firestore.doc(`events/${event.id}`).get()).updateTime;
  const eventVersion = await readEventVersion();

  const first = await scanTicket();
  const second = await scanTicket();

  const { status, checkedInAt } = await readTicket();
  expect(status).toBe('checked_in');
  expect(first).toMatchObject({
    result: 'checked_in',
    checkedInAt,
    holderName: 'Defne',
    reference: ticket.reference,
  });
  expect(decodeGuest(first.guestRow!)).toMatchObject({ status, checkedInAt });
  expect(second).toMatchObject({ result: 'already_checked_in', checkedInAt });
  expect(await readCategories()).toEqual(['admitted', 'refused']);
  expect(await readEventVersion()).toEqual(eventVersion);
});

test('of simultaneous scans by different admins, exactly one checks in', async () => {
  const { server, scanTicket, readTicket } = await createDoor();
  const admins = await Promise.all([1, 2, 3, 4].map(() => server.addMember({ role: 'admin' })));

  const outputs = await Promise.all(admins.map((admin) => scanTicket({}, admin)));

  expect(outputs.map(({ result }) => result).sort()).toEqual([
    ...Array(3).fill('already_checked_in'),
    'checked_in',
  ]);
  expect(outputs.map(({ checkedInAt }) => checkedInAt)).toEqual(
    Array(4).fill((await readTicket()).checkedInAt),
  );
});

test('a scan that is resent with its scanId returns the first result and is logged once', async () => {
  const { scanTicket, readCategories } = await createDoor();
  const scanId = randomUUID();

  const [first, concurrent] = await Promise.all([scanTicket({ scanId }), scanTicket({ scanId })]);

  expect(first.result).toBe('checked_in');
  expect(concurrent).toEqual(first);
  expect(await scanTicket({ scanId, scannedOfflineAt })).toEqual(first);
  expect(await readCategories()).toEqual(['admitted']);
  await expectRefusal(scanTicket({ scanId, qrText: null, ticketId: 'another-ticket' }), 'invalid_input');
});

describe('a refusal', () => {
  test.each([
    [{ status: 'pending_payment' }, 'invalid_status', 'unpaid'],
    [{ status: 'refunded' }, 'invalid_status', 'refunded'],
    [{ status: 'cancelled' }, 'invalid_status', 'cancelled'],
    [{ eventId: 'another-event' }, 'wrong_event', 'wrong_event'],
  ] as const)('of a ticket with %j is %s with reason %s', async (overrides, result, reason) => {
    const { ticket, scanTicket, readTicket, readCategories } = await createDoor(overrides);
    expect(await scanTicket()).toMatchObject({ result, reason });
    expect(await readTicket()).toEqual(ticket);
    expect(await readCategories()).toEqual(['refused']);
  });

  test('names a suspended holder, and a cancelled event whose tickets are not yet void', async () => {
    const { server, holder, event, scanTicket } = await createDoor();
    await server.addMember({ ...holder, status: 'suspended' });
    expect(await scanTicket()).toMatchObject({ result: 'invalid_status', reason: 'suspended_holder' });
    await server.addEvent({ ...event, status: 'cancelled' });
    expect(await scanTicket()).toMatchObject({ result: 'invalid_status', reason: 'cancelled' });
  });

  test('of an unknown code or a wrong token reveals nothing', async () => {
    const { ticket, scanTicket, readTicket } = await createDoor();
    const qrTexts = [
      '',
      'https://example.com',
      `T:${ticket.id}:${OLD_TOKEN}`,
      `T:missing:${OLD_TOKEN}`,
      `T:a/b:${OLD_TOKEN}`,
    ];
    for (const qrText of qrTexts) {
      expect(await scanTicket({ qrText })).toEqual({ result: 'unknown_ticket', reason: 'unknown_code' });
    }
    expect(await readTicket()).toEqual(ticket);
  });

  test('of the request itself logs nothing', async () => {
    const { holder, ticket, scanTicket, readCategories } = await createDoor();
    await expectRefusal(scanTicket({}, holder), 'admin_required');
    await expectRefusal(scanTicket({ qrText: null }), 'invalid_input');
    await expectRefusal(scanTicket({ ticketId: ticket.id }), 'invalid_input');
    await expectRefusal(scanTicket({ qrText: 'x'.repeat(10_000) }), 'invalid_input');
    await expectRefusal(scanTicket({ eventId: 'missing' }), 'event_not_found');
    expect(await readCategories()).toEqual([]);
  });
});

describe('an offline scan', () => {
  test('keeps its original time, and a second admission is a conflict', async () => {
    const { ticket, scanTicket, readTicket, readCategories } = await createDoor();
    await scanTicket({ qrText: null, ticketId: ticket.id, scannedOfflineAt });
    expect(await scanTicket({ scannedOfflineAt: new Date().toISOString() })).toMatchObject({
      result: 'already_checked_in',
    });
    expect((await readTicket()).checkedInAt).toEqual(offlineTime);
    expect(await readCategories()).toEqual(['admitted', 'conflict']);
  });

  test.each(['1970-01-01T00:00:00Z', '2150-01-01T00:00:00Z'])(
    'with device time %s gets the server’s',
    async (deviceTime) => {
      const { scanTicket } = await createDoor();
      const startMs = Date.now();
      const { checkedInAt } = await scanTicket({ scannedOfflineAt: deviceTime });
      expect(Number(checkedInAt)).toBeGreaterThanOrEqual(startMs);
      expect(Number(checkedInAt)).toBeLessThanOrEqual(Date.now());
    },
  );

  test('of a transferred ticket’s old code is a conflict, and the new code still works', async () => {
    const { ticket, scanTicket, readCategories } = await createDoor({ revokedQrTokens: [OLD_TOKEN] });
    const qrText = buildQrText({ id: ticket.id, qrToken: OLD_TOKEN });
    expect(await scanTicket({ qrText })).toEqual({
      result: 'unknown_ticket',
      reason: 'transferred',
      reference: ticket.reference,
    });
    await scanTicket({ qrText, scannedOfflineAt });
    expect((await scanTicket()).result).toBe('checked_in');
    expect(await readCategories()).toEqual(['admitted', 'conflict', 'refused']);
  });

  test('that admitted her while the server’s refusal was in flight becomes a conflict', async () => {
    const { scanTicket, readCategories } = await createDoor({ status: 'refunded' });
    const scanId = randomUUID();
    await scanTicket({ scanId });
    await scanTicket({ scanId, scannedOfflineAt });
    expect(await readCategories()).toEqual(['conflict']);
  });

  test('that the door refused is logged and leaves the ticket valid', async () => {
    const { server, ticket, scanTicket, readTicket } = await createDoor();
    await scanTicket({ scannedOfflineAt, offlineRefusal: 'not_listed' });
    expect(await readTicket()).toEqual(ticket);
    expect(await server.readCollection(scanCollection)).toMatchObject([
      { outcome: 'not_listed', category: 'refused', holderName: 'Defne', scannedAt: offlineTime },
    ]);
  });
});

describe('undoCheckIn', () => {
  test('makes the ticket valid, and its repeat leaves a later check-in alone', async () => {
    const { server, scanTicket, undoScan, readTicket, readCategories } = await createDoor();
    const scanId = randomUUID();
    await scanTicket({ scanId });

    await undoScan(scanId);
    await scanTicket({ scanId });
    expect(await readTicket()).toMatchObject({ status: 'valid', checkedInAt: null, checkInScanId: null });

    await scanTicket();
    await undoScan(scanId);
    expect((await readTicket()).status).toBe('checked_in');
    expect(await readCategories()).toEqual(['admitted', 'undone']);
    expect(await server.readCollection(auditCollection)).toMatchObject([{ action: 'check_in_undone' }]);
  });

  test('of a conflicting scan clears the conflict and keeps the first check-in', async () => {
    const { scanTicket, undoScan, readTicket, readCategories } = await createDoor();
    const scanId = randomUUID();
    await scanTicket();
    await scanTicket({ scanId, scannedOfflineAt });
    await undoScan(scanId);
    expect((await readTicket()).status).toBe('checked_in');
    expect(await readCategories()).toEqual(['admitted', 'undone']);
  });

  test('does not revive a refunded ticket', async () => {
    const { ticket, undoScan, readTicket } = await createDoor({ status: 'refunded' });
    await undoScan(null);
    expect(await readTicket()).toEqual(ticket);
  });
});

test('her scans are in her data export, and erasure removes her and her guest from the log', async () => {
  const { server, holder, ticket, scanTicket } = await createDoor({ isGuest: true, holderName: 'Zeynep' });
  await scanTicket();
  expect(await exportMemberData(server.dependencies, holder)).toMatchObject({
    doorScans: [{ reference: ticket.reference, outcome: 'checked_in' }],
  });

  await eraseMemberData(server.dependencies, holder);

  const scans = await server.readCollection(scanCollection);
  expect(scans).toHaveLength(1);
  expect(JSON.stringify(scans)).not.toMatch(new RegExp(`Defne|Zeynep|${holder.id}`));
});
