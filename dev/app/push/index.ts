import type { StandIn } from '../standIn';
import { FakePushHost, fakePushService } from './fakePushSystem';
import { PushPanel } from './PushPanel';

export const pushStandIn: StandIn = {
  overrideServices: (services) => ({ ...services, pushService: fakePushService }),
  getPanelSection: () => PushPanel,
  getOverlay: () => FakePushHost,
};
