import type { Locale, Localized } from '../locale';
import type { Member } from '../members/member';
import type { NotificationText } from '../notifications/notification';
import { abbreviateText, type Conversation } from './conversation';
import type { Message } from './message';

const HIDDEN_TEXT_LABELS: Localized<string> = { en: 'New message', tr: 'Yeni mesaj' };
const IMAGE_LABELS: Localized<string> = { en: 'Photo', tr: 'Fotoğraf' };

/** The text of a message's push and of its in-app banner. */
export function composeMessageNotification(
  { conversation, message, senderName }: { conversation: Conversation; message: Message; senderName: string },
  locale: Locale,
  recipient: Member,
): NotificationText {
  const summary = recipient.notificationSettings.showsMessageText
    ? abbreviateText(message.body) || IMAGE_LABELS[locale]
    : HIDDEN_TEXT_LABELS[locale];
  return conversation.name === null
    ? { title: senderName, body: summary }
    : { title: conversation.name, body: `${senderName}: ${summary}` };
}
