import {
  countRaffleEntriesContract,
  deleteRaffleContract,
  DRAW_TIMEOUT_SECONDS,
  drawRaffleContract,
  enterRaffleContract,
  saveRaffleContract,
} from '@domain/raffles/contracts';
import { buildMemberEntriesQuery } from '@domain/raffles/queries';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';
import { deleteAllPages, readAllPages } from '@server/lib/firestore';

import { closeRaffles } from './closeRaffles';
import { countRaffleEntries } from './countRaffleEntries';
import { deleteRaffle } from './deleteRaffle';
import { drawRaffle } from './drawRaffle';
import { enterRaffle } from './enterRaffle';
import { saveRaffle } from './saveRaffle';
import { syncRaffleEntries } from './syncRaffleEntries';

export { prepareWelcomeEntry } from './prepareWelcomeEntry';

export const rafflesFeature: ServerFeature = {
  callables: [
    implementCallable(saveRaffleContract, saveRaffle),
    implementCallable(deleteRaffleContract, deleteRaffle),
    implementCallable(enterRaffleContract, enterRaffle),
    implementCallable(countRaffleEntriesContract, countRaffleEntries),
    implementCallable(drawRaffleContract, drawRaffle, {
      timeoutSeconds: DRAW_TIMEOUT_SECONDS,
      memory: '1GiB',
    }),
  ],
  scheduledJobs: [
    { name: 'closeRaffles', intervalMinutes: 1, run: closeRaffles },
    { name: 'syncRaffleEntries', intervalMinutes: 5, run: syncRaffleEntries },
  ],
  exportMemberData: async ({ firestore }, { id }) => ({
    raffleEntries: await readAllPages(firestore, buildMemberEntriesQuery(id)),
  }),
  eraseMemberData: ({ firestore }, { id }) => deleteAllPages(firestore, buildMemberEntriesQuery(id)),
};
