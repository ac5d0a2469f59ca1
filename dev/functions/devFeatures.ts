import type { ServerFeature } from '@server/lib/feature';
import { SERVER_FEATURES } from '@server/serverFeatures';

import { fakeBillingFeature } from './billing';
import { fakePaymentsFeature } from './payments';
import { fakePushFeature } from './push';
import { schedulerFeature } from './scheduler';
import { transactionBaselineFeature } from './transactionBaseline';

export const DEV_FEATURES: readonly ServerFeature[] = [
  ...SERVER_FEATURES,
  fakeBillingFeature,
  fakePaymentsFeature,
  fakePushFeature,
  schedulerFeature,
  transactionBaselineFeature,
];
