import type { Member } from '@domain/members/member';
import type { Delivery, NotificationText } from '@domain/notifications/notification';
import { deviceTokenCollection } from '@domain/notifications/push';
import { buildDeviceTokensQuery } from '@domain/notifications/queries';
import type { Dependencies } from '@server/lib/dependencies';
import { createQuery, getReference, parseSnapshot } from '@server/lib/firestore';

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
  const { invalidTokens } = await pushService.send(recipient.id, { ...text, data }, devices);
  await Promise.all(
    devices
      .filter(({ token }) => invalidTokens.includes(token))
      .map(({ id }) => getReference(firestore, deviceTokenCollection, id).delete()),
  );
}
