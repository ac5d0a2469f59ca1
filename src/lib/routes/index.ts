import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AuthRoutes } from './auth';
import type { BookingRoutes } from './booking';
import type { ChatRoutes } from './chat';
import type { CheckInRoutes } from './checkIn';
import type { EventsRoutes } from './events';
import type { ListingsRoutes } from './listings';
import type { MediaRoutes } from './media';
import type { MembershipRoutes } from './membership';
import type { ModerationRoutes } from './moderation';
import type { NotificationsRoutes } from './notifications';
import type { RafflesRoutes } from './raffles';
import type { RenderSlot } from './slots';
import type { TicketingRoutes } from './ticketing';
import type { VipRoutes } from './vip';
import type { WalletRoutes } from './wallet';

export const TAB_NAMES = ['Events', 'Wallet', 'Chat', 'Community', 'Profile'] as const;

export type CommunitySegmentName = 'raffles' | 'jobs' | 'directory';

export type TabParams = {
  Events: undefined;
  Wallet: { eventId?: string } | undefined;
  Chat: undefined;
  Community: { segment?: CommunitySegmentName } | undefined;
  Profile: undefined;
};

/** Parameters are strings, because the web build keeps them in the URL. */
export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AuthRoutes &
  BookingRoutes &
  ChatRoutes &
  CheckInRoutes &
  EventsRoutes &
  ListingsRoutes &
  MediaRoutes &
  MembershipRoutes &
  ModerationRoutes &
  NotificationsRoutes &
  RafflesRoutes &
  TicketingRoutes &
  VipRoutes &
  WalletRoutes;

export type RouteName = keyof StackParams | keyof TabParams;

export interface ScreenProps<Name extends RouteName> {
  params: (StackParams & TabParams)[Name];
  renderSlot: RenderSlot;
}
