import { describe, expect, it } from 'vitest';

import { blockMemberContract } from '@domain/moderation/contracts';
import { renameGuestContract } from '@domain/ticketing/contracts';
import { MAX_TRANSFER_COUNT, ticketCollection } from '@domain/tickets/ticket';
import { DAY_MS } from '@domain/time/durations';
import { expectRefusal } from '@test/server/expectRefusal';
import { collectOutcomes, expectConsistentSeats, setUpEvent } from '@test/server/ticketing';

async function setUpRsvp(capacity = 2) {
  const fixture = await setUpEvent({ capacity });
  const ticket = await fixture.readTicket((await fixture.createRsvp(fixture.ada)).ticketId);
  const updateTicket = (changes) => fixture.addDocuments(ticketCollection, [{ ...ticket, ...changes }]);
  return { ...fixture, ticket, updateTicket };
}

describe('transferTicket', () => {
  it('moves the ticket once, revokes its code, and takes the recipient off the waitlist', async () => {
    const fixture = await setUpRsvp(1);
    const { ada, banu, ticket } = fixture;
    await fixture.joinWaitlist(banu);
    await fixture.transferTicket(ada, ticket.id, banu);
    await fixture.transferTicket(ada, ticket.id, banu);

    const { tickets, entries } = await expectConsistentSeats(fixture);
    expect(tickets).toMatchObject([
      { id: ticket.id, memberId: 'banu', holderName: 'Banu', revokedQrTokens: [ticket.qrToken] },
    ]);
    expect(tickets[0]!.qrToken).not.toBe(ticket.qrToken);
    expect(Number(tickets[0]!.issuedAt)).toBeGreaterThan(Number(ticket.issuedAt));
    expect(entries).toEqual([]);
    expect(await fixture.readInbox(banu)).toMatchObject([
      { title: expect.stringContaining('received a ticket') },
    ]);
  });

  it('accepts one of two simultaneous transfers', async () => {
    const { transferTicket, ticket, ada, banu, ceren } = await setUpRsvp();
    const outcomes = await collectOutcomes([
      transferTicket(ada, ticket.id, banu),
      transferTicket(ada, ticket.id, ceren),
    ]);
    expect(outcomes.sort()).toEqual(['accepted', 'ticket_not_held']);
  });

  it('makes her first paid ticket her own and a further one a guest’s', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    const orderId = await fixture.buyTickets(fixture.ada, 3, { guestNames: ['Zeynep', 'Ece'] });
    for (const { id } of (await fixture.readOrderTickets(orderId)).slice(1)) {
      await fixture.transferTicket(fixture.ada, id, fixture.banu);
    }
    expect(await fixture.readOrderTickets(orderId)).toMatchObject([
      { memberId: 'ada', isGuest: false },
      { memberId: 'banu', isGuest: false, holderName: 'Banu' },
      { memberId: 'banu', isGuest: true, holderName: '' },
    ]);
    await expectConsistentSeats(fixture);
  });

  it('refuses another member’s ticket, herself and an unknown recipient', async () => {
    const { transferTicket, ticket, ada, banu, ceren } = await setUpRsvp();
    await expectRefusal(transferTicket(banu, ticket.id, ceren), 'ticket_not_held');
    await expectRefusal(transferTicket(ada, 'missing', banu), 'ticket_not_held');
    await expectRefusal(transferTicket(ada, ticket.id, ada), 'transfer_to_self');
    await expectRefusal(transferTicket(ada, ticket.id, { id: 'missing' }), 'recipient_unavailable');
  });

  it.each([
    ['recipient_unavailable', (fixture) => fixture.updateMember(fixture.banu, { status: 'suspended' })],
    [
      'recipient_unavailable',
      (fixture) => fixture.callFunction(blockMemberContract, fixture.banu, { memberId: 'ada' }),
    ],
    ['recipient_not_vip', (fixture) => fixture.editEvent({ vipOnly: true })],
    ['recipient_already_attending', (fixture) => fixture.createRsvp(fixture.banu)],
    ['ticket_not_valid', (fixture) => fixture.cancelRsvp(fixture.ada)],
    ['ticket_already_used', (fixture) => fixture.updateTicket({ status: 'checked_in' })],
    [
      'transfer_limit_reached',
      (fixture) => fixture.updateTicket({ revokedQrTokens: Array(MAX_TRANSFER_COUNT).fill('token') }),
    ],
    ['event_cancelled', (fixture) => fixture.cancelEvent()],
    ['event_ended', (fixture) => fixture.advanceClock(8 * DAY_MS)],
  ] as const)('refuses with %s', async (reason, applyChange) => {
    const fixture = await setUpRsvp();
    await applyChange(fixture);
    await expectRefusal(fixture.transferTicket(fixture.ada, fixture.ticket.id, fixture.banu), reason);
    expect(await fixture.readTicket(fixture.ticket.id)).toMatchObject({
      memberId: 'ada',
      qrToken: fixture.ticket.qrToken,
    });
  });
});

describe('renameGuest', () => {
  it('renames only a guest ticket that she holds, and keeps its code', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    const [ownTicket, guestTicket] = await fixture.readOrderTickets(await fixture.buyTickets(fixture.ada, 2));
    const renameGuest = (caller, { id }) =>
      fixture.callFunction(renameGuestContract, caller, { ticketId: id, holderName: ' Çağla  Şen ' });

    await expectRefusal(renameGuest(fixture.banu, guestTicket!), 'ticket_not_held');
    await expectRefusal(renameGuest(fixture.ada, ownTicket!), 'not_a_guest_ticket');
    await renameGuest(fixture.ada, guestTicket!);
    expect(await fixture.readTicket(guestTicket!.id)).toMatchObject({
      holderName: 'Çağla Şen',
      qrToken: guestTicket!.qrToken,
    });
  });
});
