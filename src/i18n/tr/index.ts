import { createCatalogue } from '../createCatalogue';
import type { Catalogue } from '../en';
import { account } from './account';
import { admin } from './admin';
import { auth } from './auth';
import { booking } from './booking';
import { calendar } from './calendar';
import { chat } from './chat';
import { checkIn } from './checkIn';
import { common } from './common';
import { dashboard } from './dashboard';
import { directions } from './directions';
import { directory } from './directory';
import { events } from './events';
import { jobs } from './jobs';
import { links } from './links';
import { lock } from './lock';
import { media } from './media';
import { membership } from './membership';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { passkeys } from './passkeys';
import { profile } from './profile';
import { raffles } from './raffles';
import { ticketing } from './ticketing';
import { vip } from './vip';
import { wallet } from './wallet';

export const tr: Catalogue = createCatalogue({
  account,
  admin,
  auth,
  booking,
  calendar,
  chat,
  checkIn,
  common,
  dashboard,
  directions,
  directory,
  events,
  jobs,
  links,
  lock,
  media,
  membership,
  moderation,
  notifications,
  passkeys,
  profile,
  raffles,
  ticketing,
  vip,
  wallet,
});
