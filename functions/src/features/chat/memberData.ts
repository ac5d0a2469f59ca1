import { getParticipantCollection } from '@domain/chat/participant';
import { buildConversationsQuery, buildMemberMessagesQuery } from '@domain/chat/queries';
import type { Member } from '@domain/members/member';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, iteratePages, readAllPages } from '@server/lib/firestore';

import { endParticipation } from './participants';
import { removeMessages } from './removeMessages';

/** Holds nothing that other members wrote. */
export async function exportChatData(
  { firestore }: Dependencies,
  member: Member,
): Promise<Record<string, unknown>> {
  const [conversations, messages] = await Promise.all([
    readAllPages(firestore, buildConversationsQuery(member.id)),
    readAllPages(firestore, buildMemberMessagesQuery(member.id)),
  ]);
  return {
    conversations: await Promise.all(
      conversations.map(async ({ id, kind, name }) => {
        const participant = (
          await getReference(firestore, getParticipantCollection(id), member.id).get()
        ).data();
        return { id, kind, name, muted: participant?.muted, lastReadAt: participant?.lastReadAt };
      }),
    ),
    messages: messages
      .filter(({ deletedAt }) => deletedAt === null)
      .map(({ conversationId, body, imageUrl, createdAt }) => ({
        conversationId,
        body,
        imageUrl,
        createdAt,
      })),
  };
}

export async function eraseChatData(dependencies: Dependencies, member: Member): Promise<void> {
  const { firestore } = dependencies;
  for await (const page of iteratePages(firestore, buildMemberMessagesQuery(member.id))) {
    const messages = page.filter(({ deletedAt }) => deletedAt === null);
    for (const conversationId of new Set(messages.map((message) => message.conversationId))) {
      const messageIds = messages.flatMap((message) =>
        message.conversationId === conversationId ? [message.id] : [],
      );
      await removeMessages(dependencies, conversationId, messageIds);
    }
  }
  for (const { id } of await readAllPages(firestore, buildConversationsQuery(member.id))) {
    await endParticipation(firestore, id, member.id);
  }
}
