import type { StandIn } from '../standIn';
import { BillingPanelSection } from './BillingPanelSection';
import { fakeBilling } from './fakeBilling';
import { StoreSheetHost } from './StoreSheet';

export const billingStandIn: StandIn = {
  overrideServices: (services) => ({ ...services, billing: fakeBilling }),
  getPanelSection: () => BillingPanelSection,
  getOverlay: () => StoreSheetHost,
};
