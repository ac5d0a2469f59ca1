import type { QuerySpec } from '../collection';
import { deliveryCollection, type Delivery } from './notification';
import { deviceTokenCollection, type DeviceToken } from './push';

export const MAX_DEVICE_COUNT = 10;

export function buildDeviceTokensQuery(memberId: string): QuerySpec<DeviceToken> {
  return {
    collection: deviceTokenCollection,
    filters: [['memberId', '==', memberId]],
    orderBy: [['updatedAt', 'desc']],
    limit: MAX_DEVICE_COUNT,
  };
}

export function buildDueDeliveriesQuery(now: Date): QuerySpec<Delivery> {
  return {
    collection: deliveryCollection,
    filters: [['nextAttemptAt', '<=', now]],
    orderBy: [['nextAttemptAt', 'asc']],
    limit: 100,
  };
}
