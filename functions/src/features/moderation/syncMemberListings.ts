import { auditCollection } from '@domain/audit/auditEntry';
import { idSchema } from '@domain/fields';
import { syncWithheldBusiness } from '@server/features/directory';
import { syncWithheldJobs } from '@server/features/jobs';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference } from '@server/lib/firestore';

/**
 * Withholds a suspended member's listings, and restores them at her reinstatement.
 * Both steps read her current status, so the order in which audit entries arrive does not matter.
 */
export async function syncMemberListings(
  { firestore }: Dependencies,
  { entryId }: Record<string, string>,
): Promise<void> {
  const entry = (await getReference(firestore, auditCollection, idSchema.parse(entryId)).get()).data();
  if (entry?.action !== 'member_suspended' && entry?.action !== 'member_reinstated') return;
  await Promise.all([
    syncWithheldJobs(firestore, entry.targetId),
    syncWithheldBusiness(firestore, entry.targetId),
  ]);
}
