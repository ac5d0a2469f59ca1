import { PurchaseSync } from '@/features/vip/components/PurchaseSync';
import { VipOffer } from '@/features/vip/components/VipOffer';
import { VipProfileSection } from '@/features/vip/components/VipProfileSection';
import { VipUpgradeScreen } from '@/features/vip/screens/VipUpgradeScreen';

import { ACTIVE_MEMBERS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const vipModule: NavigationModule = {
  screens: { VipUpgrade: { path: 'vip', audiences: ACTIVE_MEMBERS, getComponent: () => VipUpgradeScreen } },
  slots: {
    memberOverlays: [() => PurchaseSync],
    profileSections: [() => VipProfileSection],
    vipOffer: [() => VipOffer],
  },
};
