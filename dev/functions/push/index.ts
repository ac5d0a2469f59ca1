import type { ServerFeature } from '@server/lib/feature';
import type { PushService } from '@server/lib/providers/pushService';

import type { FakeProviderFactory } from '../fakeProviderFactory';

export const createFakePushSender: FakeProviderFactory<PushService | null> = () => null;

export const fakePushFeature: ServerFeature = {};
