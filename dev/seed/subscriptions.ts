import type { Seeder } from './seeder';

export const seedSubscriptions: Seeder = () => Promise.resolve();
