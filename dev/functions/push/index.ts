import type { ServerFeature } from '@server/lib/feature';
import { getCollection } from '@server/lib/firestore';
import type { PushService } from '@server/lib/providers/pushService';

import type { FakeProviderFactory } from '../fakeProviderFactory';
import { recordedPushCollection } from './recordedPush';

/** Records each send in Firestore, where the app's stand-in listens for it. */
export const createFakePushSender: FakeProviderFactory<PushService> = (firestore) => ({
  async send(memberId, payload, devices) {
    const batch = firestore.batch();
    for (const { token } of devices) {
      const reference = getCollection(firestore, recordedPushCollection).doc();
      batch.create(reference, {
        id: reference.id,
        memberId,
        token,
        payload,
        sentAt: new Date(),
        isDelivered: false,
      });
    }
    await batch.commit();
    return { invalidTokens: [] };
  },
});

export const fakePushFeature: ServerFeature = {};
