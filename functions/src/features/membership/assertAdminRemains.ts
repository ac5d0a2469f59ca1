import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Member } from '@domain/members/member';
import { buildActiveAdminsQuery } from '@domain/membership/queries';
import { createQuery } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

/**
 * Refuses to demote, suspend or delete `members` when they include every active admin.
 * The query locks the remaining admin in `transaction`, so two admins cannot remove each other at once.
 */
export async function assertAdminRemains(
  firestore: Firestore,
  members: readonly Member[],
  transaction?: Transaction,
): Promise<void> {
  const adminIds = members.flatMap(({ id, role, status }) =>
    role === 'admin' && status === 'active' ? [id] : [],
  );
  if (adminIds.length === 0) return;
  const query = createQuery(firestore, buildActiveAdminsQuery(adminIds.length + 1));
  const { docs } = await (transaction?.get(query) ?? query.get());
  if (docs.every(({ id }) => adminIds.includes(id))) {
    throw createRefusal('last_admin', `No active admin would remain without ${adminIds.join(', ')}.`);
  }
}
