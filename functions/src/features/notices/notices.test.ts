import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildEvent } from '@dev/seed/factories';
import { auditCollection } from '@domain/audit/auditEntry';
import { messageHoldersContract } from '@domain/ticketing/contracts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@domain/time/durations';
import { expectRefusal } from '@test/server/expectRefusal';
import { setUpEvent } from '@test/server/ticketing';

import { composeNoticeText } from './composeNoticeText';

/** Ada holds a ticket. Banu has cancelled hers. */
async function setUpHolder() {
  const fixture = await setUpEvent({ title: 'Supper Club' });
  await Promise.all([
    fixture.createRsvp(fixture.ada),
    fixture.createRsvp(fixture.banu),
    fixture.cancelRsvp(fixture.banu),
  ]);
  return {
    ...fixture,
    readTitles: async () => (await fixture.readInbox(fixture.ada)).map(({ title }) => title).sort(),
    sendMessage: (message: string, requestId = randomUUID()) =>
      fixture.callFunction(messageHoldersContract, fixture.admin, {
        eventId: fixture.eventId,
        message,
        requestId,
      }),
    async runRemindersAfter(durationMs: number) {
      fixture.advanceClock(durationMs);
      await fixture.runJob('queueReminders');
    },
  };
}

describe('the reminder', () => {
  it('goes once, the day before, to current holders', async () => {
    const fixture = await setUpHolder();
    await fixture.runRemindersAfter(6 * DAY_MS - HOUR_MS);
    expect(await fixture.readTitles()).toEqual([]);

    await fixture.runRemindersAfter(HOUR_MS);
    expect(await fixture.readTitles()).toEqual(['Coming up: Supper Club']);
    await fixture.runRemindersAfter(HOUR_MS);
    expect(await fixture.readTitles()).toHaveLength(1);
    expect(fixture.sentMail).toMatchObject([{ to: fixture.ada.email }]);
  });

  it('goes again after the event has moved to another day', async () => {
    const fixture = await setUpHolder();
    await fixture.runRemindersAfter(6 * DAY_MS);
    const startsAt = addMilliseconds(fixture.event.startsAt, 7 * DAY_MS);
    await fixture.editEvent({ startsAt, endsAt: addMilliseconds(startsAt, HOUR_MS) });
    await fixture.runRemindersAfter(7 * DAY_MS);
    expect(await fixture.readTitles()).toEqual([
      'Coming up: Supper Club',
      'Coming up: Supper Club',
      'New time: Supper Club',
    ]);
  });

  it('is dropped when the event is cancelled before it is sent', async () => {
    const fixture = await setUpHolder();
    await fixture.runRemindersAfter(6 * DAY_MS);
    await fixture.cancelEvent();
    expect(await fixture.readTitles()).toEqual(['Cancelled: Supper Club']);
  });
});

describe('an edit', () => {
  const startsAt = new Date(Date.now() + DAY_MS);

  it.each([
    [{ startsAt }, ['New time: Supper Club']],
    [{ lat: 41.5 }, ['New venue: Supper Club']],
    [{ startsAt, venueName: 'Pera Salonu' }, ['New time and venue: Supper Club']],
    [{ description: 'Bring a friend.', capacity: 60 }, []],
  ])('of %o is announced once, by the job if its trigger never ran', async (changes, expectedTitles) => {
    const fixture = await setUpHolder();
    await fixture.editEvent(changes);
    await fixture.editEvent(changes);
    expect(await fixture.readTitles()).toEqual(expectedTitles);
    expect(fixture.sentMail.map(({ subject }) => subject)).toEqual(expectedTitles);
  });
});

describe('messageHolders', () => {
  it('sends once per request, as text, by each holder’s language and settings', async () => {
    const fixture = await setUpHolder();
    const { ada, ceren } = fixture;
    await fixture.createRsvp(ceren);
    await fixture.updateMember(ceren, { locale: 'tr' });
    await fixture.updateMember(ada, {
      notificationSettings: { ...ada.notificationSettings, eventsMail: false },
    });
    const requestId = randomUUID();
    await fixture.sendMessage('Use the <b>side</b> door.', requestId);
    await fixture.runJob('sendPendingNotices');
    await fixture.sendMessage('Use the <b>side</b> door.', requestId);

    expect(await fixture.readInbox(ada)).toEqual([
      { title: 'From the organisers: Supper Club', body: 'Use the <b>side</b> door.' },
    ]);
    expect(fixture.sentMail).toMatchObject([
      {
        to: ceren.email,
        subject: 'Organizatörlerden mesaj: Supper Club',
        html: expect.stringContaining('&lt;b&gt;side'),
      },
    ]);
    expect(await fixture.readCollection(auditCollection)).toMatchObject([{ action: 'holders_messaged' }]);
  });

  it('refuses a blank or long message, and an event without holders', async () => {
    const fixture = await setUpHolder();
    await expectRefusal(fixture.sendMessage(' \n '), 'invalid_input');
    await expectRefusal(fixture.sendMessage('x'.repeat(1001)), 'invalid_input');
    await fixture.cancelRsvp(fixture.ada);
    await expectRefusal(fixture.sendMessage('Hello'), 'no_ticket_holders');
  });
});

describe('composeNoticeText', () => {
  it.each([
    ['en', /10 April, 19:00 \(London time\)/],
    ['tr', /10 Nisan Cumartesi, 19:00 \(Londra saati\)/],
  ] as const)('gives the venue’s time in %s', (locale, expectedPattern) => {
    const event = buildEvent({ startsAt: new Date('2027-04-10T18:00:00Z'), timeZone: 'Europe/London' });
    expect(composeNoticeText({ type: 'reminder' }, event, locale).body).toMatch(expectedPattern);
  });
});
