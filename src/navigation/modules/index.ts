import type { NavigationModule } from '../navigationModule';
import { authModule } from './auth';
import { bookingModule } from './booking';
import { chatModule } from './chat';
import { checkInModule } from './checkIn';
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

/** Tabs and slot components appear in this order. */
export const NAVIGATION_MODULES: readonly NavigationModule[] = [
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
