import type { Seeder } from './seeder';

export const seedReports: Seeder = () => Promise.resolve();
