import { describe, expect, it, vi } from 'vitest';

import { buildMember, buildTicket } from '@dev/seed/factories';
import { buildEntries } from '@dev/seed/raffleFactories';
import { auditCollection } from '@domain/audit/auditEntry';
import { memberCollection, type Member } from '@domain/members/member';
import { deviceTokenCollection } from '@domain/notifications/push';
import { raffleEntryCollection } from '@domain/raffles/raffleEntry';
import { ticketCollection } from '@domain/tickets/ticket';
import { expectRefusal } from '@test/server/expectRefusal';
import { createRaffleServer } from '@test/server/raffleServer';

import * as drawEligibility from './drawEligibility';
import * as winners from './winners';

const OVERDUE = { closesAt: new Date('2020-01-01') };

async function addEntrants(
  server: Awaited<ReturnType<typeof createRaffleServer>>,
  members: Member[],
  entryCount = 1,
) {
  await server.addDocuments(memberCollection, members);
  const entries = members.flatMap(({ id }) => buildEntries(server.raffle, id, entryCount));
  await server.addDocuments(raffleEntryCollection, entries);
}

function buildMembers(memberCount: number) {
  return Array.from({ length: memberCount }, () => buildMember());
}

describe('drawRaffle', () => {
  it('refuses a draw before closesAt', async () => {
    const server = await createRaffleServer();
    await expectRefusal(server.drawRaffle(), 'raffle_still_open');
  });

  it('draws distinct winners from several batches of entries, and records the draw', async () => {
    const server = await createRaffleServer({ ...OVERDUE, winnerCount: 3, maxEntriesPerMember: 2 });
    await addEntrants(server, buildMembers(500));
    await addEntrants(server, buildMembers(50), 2);
    const { winnerIds } = await server.drawRaffle();

    const entries = await server.readEntries();
    expect(new Set(winnerIds).size).toBe(3);
    expect(entries.filter(({ result, isLatest }) => result === 'won' && isLatest)).toHaveLength(3);
    expect(entries.filter(({ result }) => result === 'lost')).toHaveLength(597);
    expect(await server.readRaffle()).toMatchObject({
      status: 'drawn',
      hasStaleEntries: false,
      draw: { drawnBy: server.admin.id, drawnAt: expect.any(Date), entryCount: 600, winnerCount: 3 },
    });
  });

  it('gives one result for two simultaneous draws and a later repeat', async () => {
    const server = await createRaffleServer(OVERDUE);
    await addEntrants(server, buildMembers(100));
    const [firstResult, secondResult] = await Promise.all([server.drawRaffle(), server.drawRaffle()]);

    expect(firstResult.winnerIds).toHaveLength(1);
    expect(secondResult).toEqual(firstResult);
    expect(await server.drawRaffle()).toEqual(firstResult);
    expect(await server.readCollection(auditCollection)).toMatchObject([{ action: 'raffle_drawn' }]);
    expect(server.sentMail).toHaveLength(1);
  });

  it('excludes members who are suspended, deleted, no longer VIP or without a ticket', async () => {
    const server = await createRaffleServer({
      ...OVERDUE,
      kind: 'event',
      eventId: 'gala',
      vipOnly: true,
      winnerCount: 5,
    });
    const members = [
      buildMember({ id: 'eligible', tier: 'vip' }),
      buildMember({ id: 'suspended', tier: 'vip', status: 'suspended' }),
      buildMember({ id: 'deleted', tier: 'vip' }),
      buildMember({ id: 'lapsed' }),
      buildMember({ id: 'unreconciled', tier: 'vip', vipExpiresAt: new Date('2020-01-01') }),
      buildMember({ id: 'refunded', tier: 'vip' }),
    ];
    await addEntrants(server, members);
    await server.addDocuments(
      ticketCollection,
      members.map(({ id }) =>
        buildTicket({ eventId: 'gala', memberId: id, status: id === 'refunded' ? id : 'checked_in' }),
      ),
    );
    await server.firestore.doc('members/deleted').delete();

    expect(await server.drawRaffle()).toEqual({ winnerIds: ['eligible'] });
    expect((await server.readRaffle())?.draw).toMatchObject({
      entryCount: 1,
      excludedEntryCount: 5,
      winnerCount: 1,
    });
  });

  it('does not store a winner who is suspended while the entries are read', async () => {
    const server = await createRaffleServer(OVERDUE);
    await addEntrants(server, [server.member]);
    const { partitionEntries } = drawEligibility;
    vi.spyOn(drawEligibility, 'partitionEntries').mockImplementationOnce(async (...args) => {
      const partition = await partitionEntries(...args);
      await server.addMember({ ...server.member, status: 'suspended' });
      return partition;
    });

    expect(await server.drawRaffle()).toEqual({ winnerIds: [] });
    expect(await server.readEntries()).toMatchObject([{ result: 'lost' }]);
  });

  it('tells the winner by push and mail in her language', async () => {
    const send = vi.fn(async () => ({ invalidTokens: [] }));
    const server = await createRaffleServer(OVERDUE, { pushService: { send } });
    const winner = buildMember({ locale: 'tr' });
    await addEntrants(server, [winner]);
    await server.addDocuments(deviceTokenCollection, [
      { id: 'phone', memberId: winner.id, token: 'token', platform: 'ios' as const, updatedAt: new Date() },
    ]);
    await server.drawRaffle();

    const title = 'Kazandın: Theatre Night';
    expect(server.sentMail).toMatchObject([{ to: winner.email, subject: title }]);
    expect(send.mock.calls).toMatchObject([
      [
        winner.id,
        { title, data: { destination: { type: 'raffle', raffleId: server.raffle.id } } },
        [{ id: 'phone' }],
      ],
    ]);
  });

  it('finishes an interrupted draw at the next job, with the same winner', async () => {
    const server = await createRaffleServer(OVERDUE);
    await addEntrants(server, buildMembers(20));
    vi.spyOn(winners, 'notifyWinners').mockRejectedValueOnce(new Error('Instance terminated.'));
    await expect(server.drawRaffle()).rejects.toThrow('Instance terminated.');
    const decidedEntries = (await server.readEntries()).filter(({ result }) => result !== 'pending');

    await server.runJob('syncRaffleEntries');

    expect((await server.readEntries()).filter(({ result }) => result !== 'lost')).toEqual(decidedEntries);
    expect(server.sentMail).toMatchObject([{ to: `${decidedEntries[0]?.memberId}@example.com` }]);
  });
});
