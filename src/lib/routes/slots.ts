import type { ReactElement } from 'react';

import type { ClubEvent } from '@domain/events/event';
import type { Ticket } from '@domain/tickets/ticket';

type NoProps = Record<never, never>;

/** The regions of a screen that other features fill, with the props that their components receive. */
export interface SlotProps {
  /** Always mounted, also for guests and while the app is locked. */
  appOverlays: NoProps;
  /** Mounted above the screens while an active member is signed in. */
  memberOverlays: NoProps;
  topBarActions: NoProps;
  welcomeSections: NoProps;
  eventListSections: NoProps;
  /** Replaces the list when a standard member chooses the VIP filter. */
  vipOffer: NoProps;
  eventHeaderActions: { event: ClubEvent };
  eventSections: { event: ClubEvent };
  eventFooter: { event: ClubEvent };
  dashboardSections: { event: ClubEvent };
  walletSections: NoProps;
  ticketRows: { ticket: Ticket };
  profileSections: NoProps;
  /** Shown on Profile and, to a pending member, on the waiting screen. */
  securityRows: NoProps;
  preferenceRows: NoProps;
  /** Admin home: queues with a count of what is waiting. */
  adminQueueRows: NoProps;
  adminManagementRows: NoProps;
}

export type RenderSlot = <Name extends keyof SlotProps>(name: Name, props: SlotProps[Name]) => ReactElement[];
