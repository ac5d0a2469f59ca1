import { createMessagePreview, type Conversation } from '@domain/chat/conversation';
import type { Message } from '@domain/chat/message';
import type { Locale, Localized } from '@domain/locale';
import type { Member } from '@domain/members/member';
import type { NotificationText } from '@domain/notifications/notification';

const HIDDEN_TEXT_LABELS: Localized<string> = { en: 'New message', tr: 'Yeni mesaj' };
const IMAGE_LABELS: Localized<string> = { en: 'Photo', tr: 'Fotoğraf' };

export function composePushText(
  { conversation, message, senderName }: { conversation: Conversation; message: Message; senderName: string },
  locale: Locale,
  recipient: Member,
): NotificationText {
  const summary = recipient.notificationSettings.showsMessageText
    ? createMessagePreview(message).text || IMAGE_LABELS[locale]
    : HIDDEN_TEXT_LABELS[locale];
  return conversation.name === null
    ? { title: senderName, body: summary }
    : { title: conversation.name, body: `${senderName}: ${summary}` };
}
