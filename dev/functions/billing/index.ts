import type { ServerFeature } from '@server/lib/feature';
import type { Billing } from '@server/lib/providers/billing';

import type { FakeProviderFactory } from '../fakeProviderFactory';

export const createFakeStoreVerifier: FakeProviderFactory<Billing | null> = () => null;

export const fakeBillingFeature: ServerFeature = {};
