import {
  markInboxReadContract,
  markNotificationReadContract,
  registerDeviceTokenContract,
  removeDeviceTokenContract,
} from '@domain/notifications/contracts';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { markInboxRead } from './markInboxRead';
import { markNotificationRead } from './markNotificationRead';
import { eraseMemberData, exportMemberData } from './memberData';
import { registerDeviceToken } from './registerDeviceToken';
import { removeDeviceToken } from './removeDeviceToken';
import { retryDeliveries } from './retryDeliveries';

export { deliverNotification, type NotificationRequest } from './deliverNotification';

export const notificationsFeature: ServerFeature = {
  callables: [
    implementCallable(registerDeviceTokenContract, registerDeviceToken),
    implementCallable(removeDeviceTokenContract, removeDeviceToken),
    implementCallable(markNotificationReadContract, markNotificationRead),
    implementCallable(markInboxReadContract, markInboxRead),
  ],
  scheduledJobs: [{ name: 'retryDeliveries', intervalMinutes: 5, run: retryDeliveries }],
  exportMemberData,
  eraseMemberData,
};
