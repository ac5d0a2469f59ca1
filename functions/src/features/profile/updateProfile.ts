import type { updateProfileContract } from '@domain/profile/contracts';
import { readMember, writeMember } from '@server/features/members';
import type { Handler } from '@server/lib/callable';

export const updateProfile: Handler<typeof updateProfileContract> = async (
  { firestore, caller },
  changes,
) => {
  await firestore.runTransaction(async (transaction) => {
    const member = await readMember(firestore, transaction, caller.id);
    writeMember(firestore, transaction, { ...member, ...changes });
  });
  return {};
};
