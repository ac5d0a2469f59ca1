import { idSchema } from '@domain/fields';
import { messageHoldersContract } from '@domain/ticketing/contracts';
import { eventNoticeCollection } from '@domain/ticketing/notice';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { messageHolders } from './messageHolders';
import { queueReminders } from './queueReminders';
import { sendNotice, sendPendingNotices } from './sendNotice';

export { getReminderId } from './queueReminders';
export { writeNotice } from './writeNotice';

export const noticesFeature: ServerFeature = {
  callables: [implementCallable(messageHoldersContract, messageHolders)],
  triggers: [
    {
      name: 'sendNotice',
      document: `${eventNoticeCollection.path}/{noticeId}`,
      handleCreation: (dependencies, { noticeId }) => sendNotice(dependencies, idSchema.parse(noticeId)),
    },
  ],
  scheduledJobs: [
    { name: 'queueReminders', intervalMinutes: 15, run: queueReminders },
    { name: 'sendPendingNotices', intervalMinutes: 10, run: sendPendingNotices },
  ],
};
