import type { Seeder } from './seeder';

export const seedListings: Seeder = () => Promise.resolve();
