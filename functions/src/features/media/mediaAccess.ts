import type { Firestore } from 'firebase-admin/firestore';

import { conversationCollection } from '@domain/chat/conversation';
import type { Media } from '@domain/media/media';
import type { Member } from '@domain/members/member';
import { getReference } from '@server/lib/firestore';

/** A chat image is for the conversation's current participants only, which excludes other admins. */
export async function canViewMedia(
  firestore: Firestore,
  member: Member,
  { purpose, conversationId }: Pick<Media, 'purpose' | 'conversationId'>,
): Promise<boolean> {
  if (member.status !== 'active') return false;
  if (purpose === 'evidence') return member.role === 'admin';
  if (conversationId === null) return true;
  const conversation = (await getReference(firestore, conversationCollection, conversationId).get()).data();
  return conversation?.participantIds.includes(member.id) ?? false;
}
