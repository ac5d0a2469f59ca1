import { describe, expect, it } from 'vitest';

import { auditCollection } from '@domain/audit/auditEntry';
import { expectRefusal } from '@test/server/expectRefusal';
import { createRaffleServer } from '@test/server/raffleServer';

describe('deleteRaffle', () => {
  it('deletes a raffle without entries, and audits a repeated request once', async () => {
    const server = await createRaffleServer();
    await server.deleteRaffle();
    await server.deleteRaffle();

    expect(await server.readRaffle()).toBeUndefined();
    expect(await server.readCollection(auditCollection)).toMatchObject([
      { action: 'raffle_deleted', targetLabel: server.raffle.title },
    ]);
    await expectRefusal(server.enterRaffle(), 'raffle_not_found');
  });

  it('refuses a raffle with an entry', async () => {
    const server = await createRaffleServer();
    await server.enterRaffle();
    await expectRefusal(server.deleteRaffle(), 'raffle_has_entries');
  });

  it('keeps the record of a draw', async () => {
    const server = await createRaffleServer({ closesAt: new Date('2020-01-01') });
    await server.drawRaffle();
    await expectRefusal(server.deleteRaffle(), 'raffle_drawn');
  });

  it('commits either a deletion or a simultaneous entry', async () => {
    const server = await createRaffleServer();
    const outcomes = await Promise.allSettled([server.deleteRaffle(), server.enterRaffle()]);

    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await server.readEntries()).toHaveLength((await server.readRaffle()) === undefined ? 0 : 1);
  });
});
