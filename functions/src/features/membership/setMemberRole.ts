import type { setMemberRoleContract } from '@domain/membership/contracts';
import { readMember, writeMember } from '@server/features/members';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { Handler } from '@server/lib/callable';
import { createRefusal } from '@server/lib/refusal';

import { assertAdminRemains } from './assertAdminRemains';

export const setMemberRole: Handler<typeof setMemberRoleContract> = async (context, { memberId, role }) => {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const member = await readMember(firestore, transaction, memberId);
    if (member.role === role) return;
    if (role === 'admin' && member.status !== 'active') {
      throw createRefusal('admin_must_be_active', `Member ${memberId} has status ${member.status}.`);
    }
    await assertAdminRemains(firestore, [member], transaction);
    writeMember(firestore, transaction, { ...member, role });
    recordAuditEntry(context, transaction, {
      action: role === 'admin' ? 'admin_granted' : 'admin_removed',
      targetId: memberId,
    });
  });
  return {};
};
