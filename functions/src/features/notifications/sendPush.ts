import type { Member } from '@domain/members/member';
import type { Delivery, NotificationText } from '@domain/notifications/notification';
import { deviceTokenCollection } from '@domain/notifications/push';
import { buildDeviceTokensQuery } from '@domain/notifications/queries';
import type { Dependencies } from '@server/lib/dependencies';
import { createQuery, getReference, parseSnapshot } from '@server/lib/firestore';

/** The platforms refuse a payload above 4 KB, and a code point takes up to four bytes. */
const MAX_TEXT_LENGTH = 300;

function truncateText(text: string): string {
  const codePoints = Array.from(text);
  return codePoints.length > MAX_TEXT_LENGTH ? `${codePoints.slice(0, MAX_TEXT_LENGTH - 1).join('')}…` : text;
}

export async function sendPush(
  { firestore, pushService }: Dependencies,
  recipient: Member,
  { category, destination }: Delivery,
  text: NotificationText,
): Promise<void> {
  if (pushService === null || recipient.status !== 'active') return;
  const devices = parseSnapshot(await createQuery(firestore, buildDeviceTokensQuery(recipient.id)).get());
  if (devices.length === 0) return;

  const conversationId = destination?.type === 'conversation' ? destination.conversationId : null;
  const data = { recipientId: recipient.id, category, destination, conversationId };
  const payload = { title: truncateText(text.title), body: truncateText(text.body), data };
  const { invalidTokens } = await pushService.send(recipient.id, payload, devices);
  await Promise.all(
    devices
      .filter(({ token }) => invalidTokens.includes(token))
      .map(({ id }) => getReference(firestore, deviceTokenCollection, id).delete()),
  );
}
