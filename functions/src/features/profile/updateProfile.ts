import type { updateProfileContract } from '@domain/profile/contracts';
import { attachMedia } from '@server/features/media';
import { readMember, writeMember } from '@server/features/members';
import type { Handler } from '@server/lib/callable';

export const updateProfile: Handler<typeof updateProfileContract> = async (context, changes) => {
  const { firestore, caller } = context;
  await firestore.runTransaction(async (transaction) => {
    const member = await readMember(firestore, transaction, caller.id);
    const updatedMember = { ...member, ...changes };
    const commitPhoto = await attachMedia(context, transaction, {
      ownerId: member.id,
      purpose: 'photo',
      url: updatedMember.photoUrl,
      previousUrl: member.photoUrl,
    });
    commitPhoto();
    writeMember(firestore, transaction, updatedMember);
  });
  return {};
};
