import type { ComponentType } from 'react';

import type { AppServices } from '@/lib/services';

export interface StandIn {
  overrideServices: (services: AppServices) => AppServices;
  /** Controls in the dev panel. */
  getPanelSection?: () => ComponentType;
  /** What the operating system would draw above the app. Always mounted. */
  getOverlay?: () => ComponentType;
}
