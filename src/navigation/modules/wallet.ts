import { WalletSync } from '@/features/tickets/components/WalletSync';

import type { NavigationModule } from '../navigationModule';

export const walletModule: NavigationModule = { slots: { memberOverlays: [() => WalletSync] } };
