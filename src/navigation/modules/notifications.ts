import { InboxButton } from '@/features/notifications/components/InboxButton';
import { NotificationBanner } from '@/features/notifications/components/NotificationBanner';
import { NotificationSettingsRow } from '@/features/notifications/components/NotificationSettingsRow';
import { PushController } from '@/features/notifications/components/PushController';
import { InboxScreen } from '@/features/notifications/screens/InboxScreen';
import { NotificationSettingsScreen } from '@/features/notifications/screens/NotificationSettingsScreen';
import { openScreen } from '@/lib/routes/navigation';

import { ACTIVE_MEMBERS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const notificationsModule: NavigationModule = {
  screens: {
    Inbox: { path: 'notifications', audiences: ACTIVE_MEMBERS, getComponent: () => InboxScreen },
    NotificationSettings: {
      path: 'notifications/settings',
      audiences: ACTIVE_MEMBERS,
      getComponent: () => NotificationSettingsScreen,
    },
  },
  slots: {
    appOverlays: [() => PushController],
    memberOverlays: [() => NotificationBanner],
    topBarActions: [() => InboxButton],
    preferenceRows: [() => NotificationSettingsRow],
  },
  destinations: { inbox: () => openScreen('Inbox') },
};
