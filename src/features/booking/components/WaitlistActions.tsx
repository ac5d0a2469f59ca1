import Hourglass from 'lucide-react-native/icons/hourglass';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationButton } from '@/components/MutationButton';
import { Notice } from '@/components/Notice';
import { useCallableQuery } from '@/hooks/useCallableQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import type { ClubEvent } from '@domain/events/event';
import {
  getWaitlistPositionContract,
  joinWaitlistContract,
  leaveWaitlistContract,
} from '@domain/ticketing/contracts';

import { SeatRequestBar } from './BookingBar';

function LeaveWaitlistButton({
  eventId,
  reason,
}: {
  eventId: string;
  reason: 'leave' | 'decline';
}): ReactNode {
  const { t } = useTranslation();
  const label = t(`booking.waitlist.${reason}.action`);
  const mutation = useMutation(async () => {
    const request = {
      title: t(`booking.waitlist.${reason}.title`),
      message: t(`booking.waitlist.${reason}.message`),
      confirmLabel: label,
      isDestructive: true,
    };
    if (await requestConfirmation(request)) await callFunction(leaveWaitlistContract, { eventId });
  });
  return <MutationButton mutation={mutation} label={label} variant="text" />;
}

export function JoinWaitlistButton({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const mutation = useMutation(() => callFunction(joinWaitlistContract, { eventId }));
  return (
    <MutationButton
      mutation={mutation}
      label={t('booking.waitlist.join')}
      icon={Hourglass}
      variant="secondary"
    />
  );
}

export function WaitingActions({ event }: { event: ClubEvent }): ReactNode {
  const { t } = useTranslation();
  // Her position can change only when the live counters do.
  const refreshKey = `${event.waitingCount}/${event.heldSeatCount}/${event.confirmedSeatCount}`;
  const position = useCallableQuery(getWaitlistPositionContract, { eventId: event.id }, refreshKey).value
    ?.position;
  return (
    <>
      <Notice
        tone="accent"
        icon={Hourglass}
        message={position ? t('booking.waitlist.position', { position }) : t('booking.waitlist.waiting')}
      />
      <LeaveWaitlistButton eventId={event.id} reason="leave" />
    </>
  );
}

export function OfferActions({ event, expiresAt }: { event: ClubEvent; expiresAt: Date }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <>
      <Notice
        tone="success"
        icon={PartyPopper}
        message={t('booking.waitlist.offer', {
          deadline: `${formatDate(expiresAt, 'weekday')} ${formatDate(expiresAt, 'time')}`,
        })}
      />
      <SeatRequestBar event={event} />
      <LeaveWaitlistButton eventId={event.id} reason="decline" />
    </>
  );
}
