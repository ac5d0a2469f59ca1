import type { Seeder } from './seeder';

export const seedRaffles: Seeder = () => Promise.resolve();
