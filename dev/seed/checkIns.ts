import type { Seeder } from './seeder';

export const seedCheckIns: Seeder = () => Promise.resolve();
