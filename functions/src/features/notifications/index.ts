import type { ServerFeature } from '@server/lib/feature';

import { retryDeliveries } from './retryDeliveries';

export { deliverNotification, type NotificationRequest } from './deliverNotification';

export const notificationsFeature: ServerFeature = {
  scheduledJobs: [{ name: 'retryDeliveries', intervalMinutes: 5, run: retryDeliveries }],
};
