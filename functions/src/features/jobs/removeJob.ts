import type { removeJobContract } from '@domain/jobs/contracts';
import { jobCollection, type Job } from '@domain/jobs/job';
import type { Localized } from '@domain/locale';
import { appendReason } from '@domain/moderation/reasonText';
import type { NotificationText } from '@domain/notifications/notification';
import { deliverNotification } from '@server/features/notifications';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';

import { assertJobExists } from './jobGuards';

function composeRemovalNotice({ title, statusReason }: Job): Localized<NotificationText> {
  return {
    en: {
      title: 'Your job post was removed',
      body: appendReason(`An admin removed “${title}” from the jobs board.`, statusReason, 'en'),
    },
    tr: {
      title: 'İş ilanın kaldırıldı',
      body: appendReason(`“${title}” ilanın bir yönetici tarafından kaldırıldı.`, statusReason, 'tr'),
    },
  };
}

export const removeJob: Handler<typeof removeJobContract> = async (context, { jobId, reason }) => {
  const reference = getReference(context.firestore, jobCollection, jobId);
  const job = await context.firestore.runTransaction(async (transaction) => {
    const storedJob = (await transaction.get(reference)).data();
    assertJobExists(storedJob, jobId);
    if (storedJob.status === 'removed') return storedJob;
    const removedJob: Job = { ...storedJob, status: 'removed', statusReason: reason, isWithheld: false };
    transaction.set(reference, removedJob);
    recordAuditEntry(context, transaction, {
      action: 'job_removed',
      targetId: jobId,
      targetLabel: storedJob.title,
      reason,
    });
    return removedJob;
  });

  // A repeated request also gets here, in case the first was interrupted after its commit.
  await deliverNotification(context, {
    idempotencyKey: `job-removed/${jobId}`,
    recipientIds: [job.posterId],
    category: 'account',
    destination: null,
    composeText: (locale) => composeRemovalNotice(job)[locale],
  });
  return {};
};
