import { seedChat } from './chat';
import { seedCheckIns } from './checkIns';
import { seedEvents } from './events';
import { seedListings } from './listings';
import { seedMembers } from './members';
import { seedMembership } from './membership';
import { seedNotifications } from './notifications';
import { seedRaffles } from './raffles';
import { seedReports } from './reports';
import type { Seeder } from './seeder';
import { seedSubscriptions } from './subscriptions';
import { seedTickets } from './tickets';

/** Seeders in one stage run in parallel, and may read what earlier stages wrote. */
const SEED_STAGES: Seeder[][] = [
  [seedMembers, seedEvents],
  [seedTickets, seedChat, seedListings, seedMembership, seedSubscriptions],
  [seedCheckIns, seedRaffles, seedReports, seedNotifications],
];

export const seedClub: Seeder = async (dependencies) => {
  for (const seeders of SEED_STAGES) await Promise.all(seeders.map((runSeeder) => runSeeder(dependencies)));
};
