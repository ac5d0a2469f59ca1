import { AdminRafflesRow, PendingDrawsRow } from '@/features/raffles/components/AdminRows';
import { EventRaffles } from '@/features/raffles/components/EventRaffles';
import { AdminRaffleScreen } from '@/features/raffles/screens/AdminRaffleScreen';
import { AdminRafflesScreen } from '@/features/raffles/screens/AdminRafflesScreen';
import { RaffleDetailScreen } from '@/features/raffles/screens/RaffleDetailScreen';
import { RaffleFormScreen } from '@/features/raffles/screens/RaffleFormScreen';
import { RafflesSegment } from '@/features/raffles/screens/RafflesSegment';
import { openScreen, openTab } from '@/lib/routes/navigation';

import { ACTIVE_MEMBERS, ADMINS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const rafflesModule: NavigationModule = {
  screens: {
    RaffleDetail: {
      path: 'raffles/:raffleId',
      audiences: ACTIVE_MEMBERS,
      getComponent: () => RaffleDetailScreen,
    },
    AdminRaffles: { path: 'admin/raffles', audiences: ADMINS, getComponent: () => AdminRafflesScreen },
    AdminRaffle: {
      path: 'admin/raffles/:raffleId',
      audiences: ADMINS,
      getComponent: () => AdminRaffleScreen,
    },
    RaffleForm: { path: 'admin/raffle-form', audiences: ADMINS, getComponent: () => RaffleFormScreen },
  },
  communitySegments: [{ name: 'raffles', labelKey: 'raffles.title', getComponent: () => RafflesSegment }],
  slots: {
    eventSections: [() => EventRaffles],
    adminQueueRows: [() => PendingDrawsRow],
    adminManagementRows: [() => AdminRafflesRow],
  },
  destinations: {
    raffle({ raffleId }) {
      openTab('Community', { segment: 'raffles' });
      openScreen('RaffleDetail', { raffleId });
    },
  },
};
