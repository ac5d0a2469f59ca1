import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { AdminEventsRow } from '@/features/events/components/AdminEventsRow';
import { AdminEventsScreen } from '@/features/events/screens/AdminEventsScreen';
import { EventDetailScreen } from '@/features/events/screens/EventDetailScreen';
import { EventFormScreen } from '@/features/events/screens/EventFormScreen';
import { EventsScreen } from '@/features/events/screens/EventsScreen';
import { openScreen, openTab } from '@/lib/routes/navigation';

import { ACTIVE_MEMBERS, ADMINS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const eventsModule: NavigationModule = {
  tabs: { Events: { path: 'events', icon: CalendarDays, getComponent: () => EventsScreen } },
  screens: {
    EventDetail: {
      path: 'events/:eventId',
      audiences: ACTIVE_MEMBERS,
      getComponent: () => EventDetailScreen,
    },
    AdminEvents: { path: 'admin/events', audiences: ADMINS, getComponent: () => AdminEventsScreen },
    EventForm: { path: 'admin/event-form', audiences: ADMINS, getComponent: () => EventFormScreen },
  },
  slots: { adminManagementRows: [() => AdminEventsRow] },
  destinations: {
    event({ eventId }) {
      openTab('Events');
      openScreen('EventDetail', { eventId });
    },
  },
};
