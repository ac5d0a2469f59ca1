import { EventManagementSection } from '@/features/orders/components/EventManagementSection';
import { EventOrdersScreen } from '@/features/orders/screens/EventOrdersScreen';
import { MessageHoldersScreen } from '@/features/orders/screens/MessageHoldersScreen';

import { ADMINS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const ticketingModule: NavigationModule = {
  screens: {
    EventOrders: {
      path: 'admin/events/:eventId/orders',
      audiences: ADMINS,
      getComponent: () => EventOrdersScreen,
    },
    MessageHolders: {
      path: 'admin/events/:eventId/message',
      audiences: ADMINS,
      getComponent: () => MessageHoldersScreen,
    },
  },
  slots: { dashboardSections: [() => EventManagementSection] },
};
