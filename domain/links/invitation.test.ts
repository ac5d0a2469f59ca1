import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { idSchema } from '../fields';
import {
  APP_LINK_BASE,
  buildInvitationLink,
  formatInstallReferrer,
  invitationSchema,
  parseInstallReferrer,
  parseInvitationLink,
  parsePastedInvitation,
} from './invitation';

const LINK_ORIGIN = 'https://links.mimoza.example';
const PROPERTY_OPTIONS = { seed: 20270308, numRuns: 1000 };
const GALA_INVITATION = { eventId: 'Gala-1', referralCode: 'H7RK29MD' };

const linkBases = fc.constantFrom(LINK_ORIGIN, APP_LINK_BASE, 'app:/');
const invitations = fc.record({
  eventId: fc.option(fc.stringMatching(/^[\w-]{1,40}$/).filter((id) => idSchema.safeParse(id).success)),
  referralCode: fc.option(fc.stringMatching(/^[A-Z0-9]{8}$/)),
});

describe('parseInvitationLink', () => {
  it('reads back every link that buildInvitationLink makes', () => {
    fc.assert(
      fc.property(linkBases, invitations, (linkBase, invitation) => {
        expect(parseInvitationLink(buildInvitationLink(linkBase, invitation), LINK_ORIGIN)).toEqual(
          invitation,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives a valid invitation or null for any text', () => {
    const prefixes = fc.constantFrom(
      '',
      'app://',
      'app://event/',
      `${LINK_ORIGIN}/event/`,
      `${LINK_ORIGIN}/join?ref=`,
    );
    fc.assert(
      fc.property(prefixes, fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (prefix, suffix) => {
        const invitation = parseInvitationLink(prefix + suffix, LINK_ORIGIN);
        expect(invitationSchema.nullable().safeParse(invitation).success).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    'app://event/Gala-1?ref=H7RK29MD',
    'MIMOZA://Event/Gala-1/?ref=h7rk%2029md',
    'app:///event/Gala-1?ref=H7RK29MD',
    ' https://LINKS.mimoza.example:443/event/Gala-1?utm_source=chat&ref=H7RK29MD#top ',
    `${LINK_ORIGIN}/event/Gala-1?ref=H7RK29MD).`,
  ])('reads %s', (link) => expect(parseInvitationLink(link, LINK_ORIGIN)).toEqual(GALA_INVITATION));

  it('keeps the event when the code is malformed', () => {
    expect(parseInvitationLink('app://event/1?ref=%3Cb%3E', LINK_ORIGIN)).toEqual({
      eventId: '1',
      referralCode: null,
    });
  });

  it.each([
    'https://other.example/event/1',
    `${LINK_ORIGIN}.other.example/event/1`,
    `${LINK_ORIGIN}@other.example/event/1`,
    `${LINK_ORIGIN}/events/1`,
    'app://event/',
    'app://event/a/b',
    'app://event/a%2Fb',
    'mimoza://recover#token',
  ])('ignores %s', (link) => expect(parseInvitationLink(link, LINK_ORIGIN)).toBeNull());
});

describe('parsePastedInvitation', () => {
  it.each([
    [`See https://other.example and come:\n${LINK_ORIGIN}/event/Gala-1?ref=H7RK29MD!`, GALA_INVITATION],
    [' h7rk 29md ', { eventId: null, referralCode: 'H7RK29MD' }],
    ['a shopping list', null],
    ['', null],
  ])('reads %j', (text, expected) => expect(parsePastedInvitation(text, LINK_ORIGIN)).toEqual(expected));
});

describe('parseInstallReferrer', () => {
  it('reads back every invitation that carries a code or an event', () => {
    fc.assert(
      fc.property(invitations, (invitation) => {
        fc.pre(invitation.eventId !== null || invitation.referralCode !== null);
        expect(parseInstallReferrer(formatInstallReferrer(invitation))).toEqual(invitation);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores an organic installation', () => {
    expect(parseInstallReferrer('utm_source=google-play&utm_medium=organic')).toBeNull();
  });
});
