import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildEvent } from '@dev/seed/factories';
import { auditCollection } from '@domain/audit/auditEntry';
import { saveEventContract } from '@domain/events/contracts';
import { eventCollection } from '@domain/events/event';
import { uploadMediaContract } from '@domain/media/contracts';
import { mediaCollection } from '@domain/media/media';
import { eventNoticeCollection } from '@domain/ticketing/notice';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';

async function setUpAdmin() {
  const server = createTestServer();
  const admin = await server.addMember({ role: 'admin' });
  return { server, admin, saveEvent: (input) => server.callFunction(saveEventContract, admin, input) };
}

describe('saveEvent', () => {
  it('stores a searchable event with normalised text, ignores client seat counts and audits it', async () => {
    const { server, saveEvent } = await setUpAdmin();
    const { eventId } = await saveEvent({
      ...buildEvent(),
      title: '  IŞIK \n Gecesi ',
      currency: 'try',
      confirmedSeatCount: 9,
    });

    expect(await server.readDocument(eventCollection, eventId)).toMatchObject({
      title: 'IŞIK Gecesi',
      currency: 'TRY',
      confirmedSeatCount: 0,
      searchTokens: expect.arrayContaining(['isik', 'istanbul']),
    });
    expect(await server.readCollection(auditCollection)).toMatchObject([
      { action: 'event_saved', targetId: eventId },
    ]);
  });

  it('creates one event when a request is repeated', async () => {
    const { server, saveEvent } = await setUpAdmin();
    const input = { ...buildEvent(), requestId: randomUUID() };
    expect(await saveEvent(input)).toEqual(await saveEvent(input));
    expect(await server.readCollection(eventCollection)).toHaveLength(1);
  });

  it.each([
    [{ capacity: 0 }, 'invalid_input'],
    [{ title: 'x'.repeat(121) }, 'invalid_input'],
    [{ startsAt: 'tomorrow' }, 'invalid_input'],
    [{ coverUrl: 'https://example.com/cover.png' }, 'invalid_input'],
    [{ coverUrl: 'media://missing' }, 'image_not_found'],
    [{ timeZone: 'Europe/Atlantis' }, 'invalid_time_zone'],
    [{ endsAt: new Date() }, 'end_before_start'],
    [{ startsAt: new Date('2020-01-01'), endsAt: new Date('2020-01-02') }, 'event_in_past'],
    [{ eventId: 'missing' }, 'event_not_found'],
  ])('refuses a new event with %o', async (overrides, reason) => {
    const { server, saveEvent } = await setUpAdmin();
    await expectRefusal(saveEvent({ ...buildEvent(), ...overrides }), reason);
    expect(await server.readCollection(eventCollection)).toEqual([]);
  });

  it.each([
    [{ capacity: 4 }, 'capacity_below_sales'],
    [{ priceMinor: 0 }, 'pricing_locked'],
    [{ currency: 'GBP' }, 'pricing_locked'],
    [{ status: 'draft' }, 'publication_locked'],
    [{ startsAt: new Date('2020-01-01'), endsAt: new Date('2020-01-02') }, 'event_in_past'],
  ])('refuses the edit %o once seats are taken', async (overrides, reason) => {
    const { server, saveEvent } = await setUpAdmin();
    const event = await server.addEvent({ priceMinor: 850, confirmedSeatCount: 3, heldSeatCount: 2 });
    await expectRefusal(saveEvent({ ...event, eventId: event.id, ...overrides }), reason);
    expect(await server.readDocument(eventCollection, event.id)).toEqual(event);
  });

  it('corrects a past event without notifying its ticket holders', async () => {
    const { server, saveEvent } = await setUpAdmin();
    const event = await server.addEvent({ startsAt: new Date('2020-01-01'), confirmedSeatCount: 3 });
    await saveEvent({ ...event, eventId: event.id, venueName: 'Pera Salonu' });

    expect(await server.readDocument(eventCollection, event.id)).toMatchObject({ venueName: 'Pera Salonu' });
    expect(await server.readCollection(eventNoticeCollection)).toEqual([]);
  });

  it('keeps its uploaded cover from expiring', async () => {
    const { server, admin, saveEvent } = await setUpAdmin();
    const base64 = Buffer.concat([Buffer.from('ffd8ffe0', 'hex')], 64).toString('base64');
    const { url } = await server.callFunction(uploadMediaContract, admin, {
      requestId: randomUUID(),
      path: 'covers',
      base64,
    });
    const event = await server.addEvent();
    await saveEvent({ ...event, eventId: event.id, coverUrl: url });
    expect(await server.readCollection(mediaCollection)).toMatchObject([{ expiresAt: null }]);
  });

  it('keeps seat counts and marks only what changed', async () => {
    const { server, saveEvent } = await setUpAdmin();
    const event = await server.addEvent({ confirmedSeatCount: 3 });
    await saveEvent({ ...event, eventId: event.id, venueName: 'Pera Salonu', capacity: 3 });

    expect(await server.readDocument(eventCollection, event.id)).toMatchObject({
      confirmedSeatCount: 3,
      timeChangedAt: null,
      venueChangedAt: expect.any(Date),
    });
  });
});
