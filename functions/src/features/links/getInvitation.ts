import { eventCollection } from '@domain/events/event';
import type { getInvitationContract } from '@domain/links/contracts';
import { findReferrer } from '@server/features/membership';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';

export const getInvitation: Handler<typeof getInvitationContract> = async (
  { firestore },
  { referralCode, eventId },
) => {
  const inviter = await findReferrer(firestore, referralCode);
  if (inviter === null || eventId === null) return { inviterName: inviter?.firstName ?? null, event: null };

  const event = (await getReference(firestore, eventCollection, eventId).get()).data();
  return {
    inviterName: inviter.firstName,
    event:
      event?.status === 'published' && !event.vipOnly
        ? { title: event.title, startsAt: event.startsAt.toISOString(), timeZone: event.timeZone }
        : null,
  };
};
