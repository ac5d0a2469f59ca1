import type { Seeder } from './seeder';

export const seedNotifications: Seeder = () => Promise.resolve();
