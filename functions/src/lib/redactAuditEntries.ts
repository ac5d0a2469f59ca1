import type { Firestore } from 'firebase-admin/firestore';

import { buildTargetAuditQuery } from '@domain/audit/queries';

import { updateAllPages } from './updateAllPages';

/** Keeps each action on `targetId`, but removes its free text, which can name a deleted member. */
export function redactAuditEntries(firestore: Firestore, targetId: string): Promise<void> {
  return updateAllPages(firestore, buildTargetAuditQuery(targetId), { targetLabel: null, reason: null });
}
