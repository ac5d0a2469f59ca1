import { randomBytes, randomUUID } from 'node:crypto';

import { eventSchema, type ClubEvent } from '@domain/events/event';
import { memberSchema, type Member } from '@domain/members/member';
import { createSearchTokens } from '@domain/search';
import { QR_TOKEN_LENGTH, TICKET_REFERENCE_LENGTH, ticketSchema, type Ticket } from '@domain/tickets/ticket';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@domain/time/durations';
import { generateReadableCode } from '@server/lib/crypto';

/** An active standard member unless `overrides` say otherwise. `tier: 'vip'` also sets a future expiry. */
export function buildMember(overrides: Partial<Member> = {}): Member {
  const id = overrides.id ?? randomUUID();
  const createdAt = overrides.createdAt ?? addMilliseconds(new Date(), -300 * DAY_MS);
  return memberSchema.parse({
    id,
    authSubject: id,
    email: `${id}@example.com`,
    firstName: 'Selin',
    role: 'member',
    tier: 'standard',
    vipExpiresAt: overrides.tier === 'vip' ? addMilliseconds(new Date(), 30 * DAY_MS) : null,
    status: 'active',
    activatedAt: overrides.status === 'pending' ? null : createdAt,
    referralCode: generateReadableCode(8),
    locale: 'en',
    termsVersion: 1,
    createdAt,
    ...overrides,
  });
}

/** A published free event a week from now unless `overrides` say otherwise. */
export function buildEvent(overrides: Partial<ClubEvent> = {}): ClubEvent {
  const startsAt = overrides.startsAt ?? addMilliseconds(new Date(), 7 * DAY_MS);
  const event = eventSchema.parse({
    id: randomUUID(),
    title: 'Members’ Evening',
    description: 'An evening to meet the club.',
    startsAt,
    endsAt: addMilliseconds(startsAt, 3 * HOUR_MS),
    timeZone: 'Europe/Istanbul',
    venueName: 'Yalı Salonu',
    address: 'Sahil Yolu 12, Beşiktaş, İstanbul',
    lat: 41.0422,
    lng: 29.0083,
    priceMinor: 0,
    currency: 'TRY',
    capacity: 50,
    vipOnly: false,
    status: 'published',
    ...overrides,
  });
  return { ...event, searchTokens: createSearchTokens(event.title, event.venueName, event.address) };
}

/** A valid RSVP unless `overrides` say otherwise. It does not change the event's seat counts. */
export function buildTicket(overrides: Pick<Ticket, 'eventId' | 'memberId'> & Partial<Ticket>): Ticket {
  return ticketSchema.parse({
    id: randomBytes(10).toString('hex'),
    kind: 'rsvp',
    qrToken: randomBytes(QR_TOKEN_LENGTH / 2).toString('hex'),
    status: 'valid',
    holderName: 'Selin',
    reference: generateReadableCode(TICKET_REFERENCE_LENGTH),
    issuedAt: new Date(),
    ...overrides,
  });
}
