import { describe, expect, it } from 'vitest';

import { createRsvpContract } from '@domain/ticketing/contracts';
import { buildQrText, parseQrText } from '@domain/tickets/qrText';
import { ticketCollection } from '@domain/tickets/ticket';
import { DAY_MS, HOUR_MS } from '@domain/time/durations';
import { expectRefusal } from '@test/server/expectRefusal';
import { expectConsistentSeats, setUpEvent } from '@test/server/ticketing';

describe('createRsvp', () => {
  it('issues a scannable ticket for the last seat and refuses the next member', async () => {
    const fixture = await setUpEvent({ capacity: 1 });
    const { ticketId } = await fixture.createRsvp(fixture.ada);

    const ticket = await fixture.readTicket(ticketId);
    expect(ticket).toMatchObject({
      memberId: 'ada',
      holderName: 'Ada',
      kind: 'rsvp',
      status: 'valid',
      issuedAt: expect.any(Date),
      updatedAt: expect.any(Date),
    });
    expect(parseQrText(buildQrText(ticket))).toEqual({ ticketId, qrToken: ticket.qrToken });
    await expectRefusal(fixture.createRsvp(fixture.banu), 'sold_out');
    await expectConsistentSeats(fixture);
  });

  it('returns her current RSVP for a double tap, a retry and after check-in', async () => {
    const fixture = await setUpEvent({ capacity: 1 });
    const [result, repeatedResult] = await Promise.all([
      fixture.createRsvp(fixture.ada),
      fixture.createRsvp(fixture.ada),
    ]);
    expect(repeatedResult).toEqual(result);
    expect(await fixture.createRsvp(fixture.ada)).toEqual(result);

    await fixture.addDocuments(ticketCollection, [
      { ...(await fixture.readTicket(result.ticketId)), status: 'checked_in' },
    ]);
    expect(await fixture.createRsvp(fixture.ada)).toEqual(result);
    await expectRefusal(fixture.cancelRsvp(fixture.ada), 'ticket_already_used');
    expect((await expectConsistentSeats(fixture)).tickets).toHaveLength(1);
  });

  it.each([
    [{ status: 'draft' }, 'event_not_found'],
    [{ status: 'cancelled' }, 'event_cancelled'],
    [{ startsAt: new Date(Date.now() - DAY_MS) }, 'event_ended'],
    [{ vipOnly: true }, 'vip_required'],
    [{ priceMinor: 850 }, 'event_not_free'],
  ] as const)('refuses an event with %o', async (overrides, reason) => {
    const fixture = await setUpEvent(overrides);
    await expectRefusal(fixture.createRsvp(fixture.ada), reason);
    expect((await expectConsistentSeats(fixture)).tickets).toEqual([]);
  });

  it('refuses an unknown event', async () => {
    const fixture = await setUpEvent();
    await expectRefusal(
      fixture.callFunction(createRsvpContract, fixture.ada, { eventId: 'missing' }),
      'event_not_found',
    );
  });

  it('accepts an RSVP between the start and the end', async () => {
    const fixture = await setUpEvent({ startsAt: new Date(Date.now() - HOUR_MS) });
    await fixture.createRsvp(fixture.ada);
    expect(await fixture.readHolderIds()).toEqual(['ada']);
  });

  it('checks the tier at booking only, so a lapsed VIP keeps her ticket and her access', async () => {
    const fixture = await setUpEvent({ vipOnly: true });
    const member = await fixture.addMember({ tier: 'vip', vipExpiresAt: new Date(Date.now() + HOUR_MS) });
    const result = await fixture.createRsvp(member);
    fixture.advanceClock(DAY_MS);

    expect(await fixture.createRsvp(member)).toEqual(result);
    expect(await fixture.readHolderIds()).toEqual([member.id]);
    await fixture.cancelRsvp(member);
    await expectRefusal(fixture.createRsvp(member), 'vip_required');
  });
});

describe('cancelRsvp', () => {
  it('releases the seat once, and a new RSVP gets a new ticket and token', async () => {
    const fixture = await setUpEvent({ capacity: 1 });
    const { ticketId } = await fixture.createRsvp(fixture.ada);
    await fixture.cancelRsvp(fixture.ada);
    await fixture.cancelRsvp(fixture.ada);
    expect((await expectConsistentSeats(fixture)).tickets).toMatchObject([{ status: 'cancelled' }]);

    const newTicket = await fixture.readTicket((await fixture.createRsvp(fixture.ada)).ticketId);
    expect(newTicket.id).not.toBe(ticketId);
    expect(newTicket.qrToken).not.toBe((await fixture.readTicket(ticketId)).qrToken);
  });

  it('does not cancel a paid ticket', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    await fixture.buyTickets(fixture.ada);
    await expectRefusal(fixture.cancelRsvp(fixture.ada), 'event_not_free');
  });
});
