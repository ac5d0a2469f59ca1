import TicketIcon from 'lucide-react-native/icons/ticket';

import { WalletSync } from '@/features/tickets/components/WalletSync';
import { LaunchTicketSync } from '@/features/wallet/components/LaunchTicketSync';
import { isArrivingAtEvent } from '@/features/wallet/core/walletSections';
import { TicketDetailScreen } from '@/features/wallet/screens/TicketDetailScreen';
import { WalletScreen } from '@/features/wallet/screens/WalletScreen';
import { openTab } from '@/lib/routes/navigation';

import { ACTIVE_MEMBERS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const walletModule: NavigationModule = {
  tabs: {
    Wallet: {
      path: 'wallet',
      icon: TicketIcon,
      getComponent: () => WalletScreen,
      isPreferredAtLaunch: isArrivingAtEvent,
    },
  },
  screens: {
    TicketDetail: {
      path: 'wallet/:ticketId',
      audiences: ACTIVE_MEMBERS,
      getComponent: () => TicketDetailScreen,
    },
  },
  slots: { appOverlays: [() => LaunchTicketSync], memberOverlays: [() => WalletSync] },
  destinations: { wallet: () => openTab('Wallet') },
};
