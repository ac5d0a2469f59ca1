import type { NavigationModule } from '../navigationModule';
import { authModule } from './auth';
import { bookingModule } from './booking';
import { chatModule } from './chat';
import { checkInModule } from './checkIn';
import { createCommunityModule } from './community';
import { eventsModule } from './events';
import { listingsModule } from './listings';
import { mediaModule } from './media';
import { membershipModule } from './membership';
import { moderationModule } from './moderation';
import { notificationsModule } from './notifications';
import { profileModule } from './profile';
import { rafflesModule } from './raffles';
import { ticketingModule } from './ticketing';
import { vipModule } from './vip';
import { walletModule } from './wallet';

/** Slot components and Community segments appear in this order. */
const FEATURE_MODULES = [
  eventsModule,
  walletModule,
  bookingModule,
  checkInModule,
  ticketingModule,
  chatModule,
  authModule,
  profileModule,
  notificationsModule,
  mediaModule,
  vipModule,
  membershipModule,
  moderationModule,
  rafflesModule,
  listingsModule,
];

export const NAVIGATION_MODULES: readonly NavigationModule[] = [
  ...FEATURE_MODULES,
  createCommunityModule(FEATURE_MODULES),
];
