import type { Transaction } from 'firebase-admin/firestore';

import { auditCollection, type AuditEntry } from '@domain/audit/auditEntry';

import type { CallerContext } from './callable';
import { getCollection } from './firestore';

type AuditedAction = Pick<AuditEntry, 'action' | 'targetId'> &
  Partial<Pick<AuditEntry, 'targetLabel' | 'reason'>>;

/** Records an admin's action in the transaction that performs it. */
export function recordAuditEntry(
  { firestore, caller, getCurrentTime }: Pick<CallerContext, 'firestore' | 'caller' | 'getCurrentTime'>,
  transaction: Transaction,
  { action, targetId, targetLabel = null, reason = null }: AuditedAction,
): void {
  const reference = getCollection(firestore, auditCollection).doc();
  transaction.create(reference, {
    id: reference.id,
    action,
    actorId: caller.id,
    targetId,
    targetLabel,
    reason,
    createdAt: getCurrentTime(),
  });
}
