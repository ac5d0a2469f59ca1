import type { ServerFeature } from '@server/lib/feature';
import type { PaymentProcessor } from '@server/lib/providers/paymentProcessor';

import type { FakeProviderFactory } from '../fakeProviderFactory';

export const createFakePaymentProcessor: FakeProviderFactory<PaymentProcessor | null> = () => null;

export const fakePaymentsFeature: ServerFeature = {};
