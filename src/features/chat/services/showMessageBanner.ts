import { isConversationFocused, showBanner } from '@/features/notifications';
import { fetchDocument } from '@/lib/backend/documents';
import { conversationCollection } from '@domain/chat/conversation';
import { getMessageCollection } from '@domain/chat/message';
import { composeMessageNotification } from '@domain/chat/notificationText';
import type { Locale } from '@domain/locale';
import { profileCollection, type Member } from '@domain/members/member';

export async function showMessageBanner(
  conversationId: string,
  messageId: string,
  locale: Locale,
  recipient: Member,
): Promise<void> {
  if (!recipient.notificationSettings.chatPush || isConversationFocused(conversationId)) return;
  const [conversation, message] = await Promise.all([
    fetchDocument(conversationCollection, conversationId),
    fetchDocument(getMessageCollection(conversationId), messageId),
  ]);
  if (conversation === null || message?.deletedAt !== null) return;
  const sender = await fetchDocument(profileCollection, message.senderId);
  if (sender === null) return;
  showBanner({
    ...composeMessageNotification({ conversation, message, senderName: sender.firstName }, locale, recipient),
    data: {
      recipientId: recipient.id,
      category: 'chat',
      destination: { type: 'conversation', conversationId },
      conversationId,
    },
  });
}
