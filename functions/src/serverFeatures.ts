import { createAccountFeature } from './features/account';
import { authFeature } from './features/auth';
import { capabilitiesFeature } from './features/capabilities';
import { chatFeature } from './features/chat';
import { checkInFeature } from './features/checkIn';
import { dashboardFeature } from './features/dashboard';
import { directoryFeature } from './features/directory';
import { eventsFeature } from './features/events';
import { jobsFeature } from './features/jobs';
import { linksFeature } from './features/links';
import { mediaFeature } from './features/media';
import { membershipFeature } from './features/membership';
import { moderationFeature } from './features/moderation';
import { noticesFeature } from './features/notices';
import { notificationsFeature } from './features/notifications';
import { ordersFeature } from './features/orders';
import { passkeysFeature } from './features/passkeys';
import { profileFeature } from './features/profile';
import { rafflesFeature } from './features/raffles';
import { rsvpsFeature } from './features/rsvps';
import { transfersFeature } from './features/transfers';
import { vipFeature } from './features/vip';
import { waitlistFeature } from './features/waitlist';
import type { ServerFeature } from './lib/feature';

const PRODUCT_FEATURES: readonly ServerFeature[] = [
  authFeature,
  capabilitiesFeature,
  chatFeature,
  checkInFeature,
  dashboardFeature,
  directoryFeature,
  eventsFeature,
  jobsFeature,
  linksFeature,
  mediaFeature,
  membershipFeature,
  moderationFeature,
  noticesFeature,
  notificationsFeature,
  ordersFeature,
  passkeysFeature,
  profileFeature,
  rafflesFeature,
  rsvpsFeature,
  transfersFeature,
  vipFeature,
  waitlistFeature,
];

export const SERVER_FEATURES: readonly ServerFeature[] = [
  ...PRODUCT_FEATURES,
  createAccountFeature(PRODUCT_FEATURES),
];
