import type { Seeder } from './seeder';

export const seedMembership: Seeder = () => Promise.resolve();
