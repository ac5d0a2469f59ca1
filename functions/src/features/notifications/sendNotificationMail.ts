import { buildEventLink } from '@domain/links/eventLinks';
import type { Localized } from '@domain/locale';
import type { Member } from '@domain/members/member';
import type { Delivery, NotificationText } from '@domain/notifications/notification';
import type { Dependencies } from '@server/lib/dependencies';
import { renderMail } from '@server/lib/mail/renderMail';

const EVENT_LINK_LABELS: Localized<string> = { en: 'View the event', tr: 'Etkinliği gör' };

export async function sendNotificationMail(
  { mailer, settings }: Dependencies,
  { email, locale }: Member,
  { destination }: Delivery,
  { title, body }: NotificationText,
): Promise<void> {
  const action =
    destination?.type === 'event'
      ? { label: EVENT_LINK_LABELS[locale], url: buildEventLink(settings.linkOrigin, destination.eventId) }
      : undefined;
  await mailer.sendMail(renderMail({ to: email, locale, subject: title, heading: title, body, action }));
}
