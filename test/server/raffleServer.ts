import { randomUUID } from 'node:crypto';

import { buildRaffle } from '@dev/seed/raffleFactories';
import {
  deleteRaffleContract,
  drawRaffleContract,
  enterRaffleContract,
  saveRaffleContract,
} from '@domain/raffles/contracts';
import { raffleCollection, type Raffle } from '@domain/raffles/raffle';
import { raffleEntryCollection } from '@domain/raffles/raffleEntry';
import type { Dependencies } from '@server/lib/dependencies';

import { createTestServer } from './testServer';

/** A test server with an admin, a standard member and one raffle. */
export async function createRaffleServer(
  overrides?: Partial<Raffle>,
  dependencyOverrides?: Partial<Dependencies>,
) {
  const server = createTestServer(dependencyOverrides);
  const raffle = buildRaffle(overrides);
  const [admin, member] = await Promise.all([
    server.addMember({ role: 'admin' }),
    server.addMember(),
    server.addDocuments(raffleCollection, [raffle]),
  ]);
  const raffleId = raffle.id;
  return {
    ...server,
    admin,
    member,
    raffle,
    enterRaffle: (caller = member, requestId = randomUUID()) =>
      server.callFunction(enterRaffleContract, caller, { raffleId, requestId }),
    saveRaffle: (changes: object) =>
      server.callFunction(saveRaffleContract, admin, {
        ...raffle,
        raffleId,
        closesAt: raffle.closesAt.toISOString(),
        ...changes,
      }),
    deleteRaffle: () => server.callFunction(deleteRaffleContract, admin, { raffleId }),
    drawRaffle: () => server.callFunction(drawRaffleContract, admin, { raffleId }),
    readRaffle: () => server.readDocument(raffleCollection, raffleId),
    readEntries: () => server.readCollection(raffleEntryCollection),
  };
}
