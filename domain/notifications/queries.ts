import { PAGE_SIZE, type QuerySpec } from '../collection';
import {
  deliveryCollection,
  notificationCollection,
  type Delivery,
  type InboxNotification,
} from './notification';
import { deviceTokenCollection, type DeviceToken } from './push';

export const MAX_DEVICE_COUNT = 10;
const BATCH_SIZE = 100;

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
    limit: BATCH_SIZE,
  };
}

export function buildMemberDeliveriesQuery(memberId: string): QuerySpec<Delivery> {
  return { collection: deliveryCollection, filters: [['memberId', '==', memberId]], limit: BATCH_SIZE };
}

export function buildInboxQuery(memberId: string): QuerySpec<InboxNotification> {
  return {
    collection: notificationCollection,
    filters: [['memberId', '==', memberId]],
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  };
}

export function buildUnreadInboxQuery(memberId: string, limit = BATCH_SIZE): QuerySpec<InboxNotification> {
  return {
    collection: notificationCollection,
    filters: [
      ['memberId', '==', memberId],
      ['isRead', '==', false],
    ],
    limit,
  };
}
