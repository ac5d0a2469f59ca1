import { DoorDataEraser } from '@/features/checkIn/components/DoorDataEraser';
import { DoorShortcuts } from '@/features/checkIn/components/DoorShortcuts';
import { DoorSync } from '@/features/checkIn/components/DoorSync';
import { DoorScannerScreen } from '@/features/checkIn/screens/DoorScannerScreen';
import { GuestListScreen } from '@/features/checkIn/screens/GuestListScreen';
import { ScanLogScreen } from '@/features/checkIn/screens/ScanLogScreen';
import { OrganiserSection } from '@/features/dashboard/components/OrganiserSection';
import { EventDashboardScreen } from '@/features/dashboard/screens/EventDashboardScreen';

import { ADMINS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const checkInModule: NavigationModule = {
  screens: {
    EventDashboard: {
      path: 'admin/events/:eventId',
      audiences: ADMINS,
      getComponent: () => EventDashboardScreen,
    },
    DoorScanner: {
      path: 'admin/events/:eventId/door',
      audiences: ADMINS,
      getComponent: () => DoorScannerScreen,
    },
    GuestList: {
      path: 'admin/events/:eventId/guests',
      audiences: ADMINS,
      getComponent: () => GuestListScreen,
    },
    ScanLog: { path: 'admin/events/:eventId/scans', audiences: ADMINS, getComponent: () => ScanLogScreen },
  },
  slots: {
    appOverlays: [() => DoorDataEraser],
    memberOverlays: [() => DoorSync],
    eventListSections: [() => DoorShortcuts],
    eventSections: [() => OrganiserSection],
  },
};
