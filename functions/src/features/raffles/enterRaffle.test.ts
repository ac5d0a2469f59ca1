import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildTicket } from '@dev/seed/factories';
import { buildEntries, buildRaffle } from '@dev/seed/raffleFactories';
import { countRaffleEntriesContract, enterRaffleContract } from '@domain/raffles/contracts';
import { raffleEntryCollection } from '@domain/raffles/raffleEntry';
import { ticketCollection } from '@domain/tickets/ticket';
import { DAY_MS } from '@domain/time/durations';
import { expectRefusal } from '@test/server/expectRefusal';
import { createRaffleServer } from '@test/server/raffleServer';

import { prepareWelcomeEntry, rafflesFeature } from '.';

describe('enterRaffle', () => {
  it('stores pending entries up to the limit, and ignores a repeated requestId', async () => {
    const server = await createRaffleServer({ maxEntriesPerMember: 2 });
    const requestId = randomUUID();
    await server.enterRaffle(server.member, requestId);
    await server.enterRaffle(server.member, requestId);
    await server.enterRaffle();
    await server.enterRaffle(server.member, requestId);
    await expectRefusal(server.enterRaffle(), 'entry_limit_reached');

    const entries = await server.readEntries();
    expect(entries.sort((left, right) => left.entryNumber - right.entryNumber)).toMatchObject([
      { entryNumber: 1, isLatest: false, result: 'pending' },
      { entryNumber: 2, isLatest: true, result: 'pending', title: server.raffle.title },
    ]);
  });

  it('counts the entries of two members who send one requestId separately', async () => {
    const server = await createRaffleServer({ maxEntriesPerMember: 2 });
    const requestId = randomUUID();
    await server.enterRaffle(server.member, requestId);
    await server.enterRaffle(server.admin, requestId);
    await server.enterRaffle();
    const counts = await server.callFunction(countRaffleEntriesContract, server.admin, {
      raffleId: server.raffle.id,
    });
    expect(counts).toEqual({ entryCount: 3, memberCount: 2 });
  });

  it('never exceeds the limit with parallel requests', async () => {
    const server = await createRaffleServer({ maxEntriesPerMember: 2 });
    const results = await Promise.allSettled(Array.from({ length: 6 }, () => server.enterRaffle()));
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
    expect(await server.readEntries()).toHaveLength(2);
  });

  it('refuses an entry after closesAt, before the scheduled job has closed the raffle', async () => {
    const server = await createRaffleServer();
    await server.runJob('closeRaffles');
    server.advanceClock(3 * DAY_MS);
    await expectRefusal(server.enterRaffle(), 'raffle_closed');
    expect(await server.readRaffle()).toMatchObject({ status: 'open' });
    await server.runJob('closeRaffles');
    expect(await server.readRaffle()).toMatchObject({ status: 'closed' });
  });

  it('refuses an unknown raffle', async () => {
    const server = await createRaffleServer();
    const input = { raffleId: 'missing', requestId: randomUUID() };
    await expectRefusal(server.callFunction(enterRaffleContract, server.member, input), 'raffle_not_found');
  });

  it('admits only current VIP members to a VIP raffle', async () => {
    const server = await createRaffleServer({ vipOnly: true });
    const lapsedMember = await server.addMember({ tier: 'vip', vipExpiresAt: new Date(Date.now() - 1) });
    await expectRefusal(server.enterRaffle(), 'vip_required');
    await expectRefusal(server.enterRaffle(lapsedMember), 'vip_required');
    await server.enterRaffle(await server.addMember({ tier: 'vip' }));
    expect(await server.readEntries()).toHaveLength(1);
  });

  it.each([
    [{ status: 'valid' }, 1],
    [{ status: 'checked_in' }, 1],
    [{ status: 'pending_payment' }, 0],
    [{ status: 'refunded' }, 0],
    [{ eventId: 'other-event' }, 0],
    [{ memberId: 'transfer-recipient' }, 0],
  ] as const)('with the ticket %o stores %i entries in an event raffle', async (overrides, expectedCount) => {
    const server = await createRaffleServer({ kind: 'event', eventId: 'gala' });
    const ticket = buildTicket({ eventId: 'gala', memberId: server.member.id, ...overrides });
    await server.addDocuments(ticketCollection, [ticket]);
    if (expectedCount === 0) await expectRefusal(server.enterRaffle(), 'raffle_ticket_required');
    else await server.enterRaffle();
    expect(await server.readEntries()).toHaveLength(expectedCount);
  });

  it('lets a member enter a welcome raffle only if she was in no other', async () => {
    const server = await createRaffleServer({ kind: 'welcome' });
    await server.addDocuments(
      raffleEntryCollection,
      buildEntries(buildRaffle({ kind: 'welcome' }), server.member.id),
    );
    await expectRefusal(server.enterRaffle(), 'welcome_entry_used');
    await expect(server.enterRaffle(server.admin)).resolves.toEqual({});
  });
});

describe('prepareWelcomeEntry', () => {
  it.each([
    [{}, 1],
    [{ kind: 'standalone' }, 0],
    [{ vipOnly: true }, 0],
    [{ closesAt: new Date('2020-01-01') }, 0],
  ] as const)(
    'with the raffle %o writes %i entries, and never the raffle',
    async (overrides, expectedCount) => {
      const server = await createRaffleServer({ kind: 'welcome', ...overrides });
      await server.firestore.runTransaction(async (transaction) =>
        (await prepareWelcomeEntry(server.dependencies, transaction, server.member))(),
      );
      expect(await server.readEntries()).toHaveLength(expectedCount);
      expect(await server.readRaffle()).toEqual(server.raffle);
    },
  );
});

it('exports and erases only the entries of one member', async () => {
  const server = await createRaffleServer();
  await server.enterRaffle();
  await server.enterRaffle(server.admin);
  expect(await rafflesFeature.exportMemberData?.(server.dependencies, server.member)).toMatchObject({
    raffleEntries: [{ memberId: server.member.id, title: server.raffle.title }],
  });
  await rafflesFeature.eraseMemberData?.(server.dependencies, server.member);
  expect(await server.readEntries()).toMatchObject([{ memberId: server.admin.id }]);
});
