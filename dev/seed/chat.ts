import type { Seeder } from './seeder';

export const seedChat: Seeder = () => Promise.resolve();
