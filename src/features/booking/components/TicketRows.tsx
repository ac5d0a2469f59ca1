import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useIsOffline } from '@/lib/connection';
import { openScreen } from '@/lib/routes/navigation';
import type { SlotProps } from '@/lib/routes/slots';

import { useCancelRsvp } from '../core/useCancelRsvp';
import { GuestNameSheet } from './GuestNameSheet';

export function TicketRows({ ticket }: SlotProps['ticketRows']): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isRenaming, setIsRenaming] = useState(false);
  const cancellation = useCancelRsvp(ticket.eventId);
  if (ticket.status !== 'valid') return null;
  return (
    <>
      {ticket.isGuest && (
        <ListRow
          icon={Pencil}
          title={t('booking.guestName.edit')}
          subtitle={ticket.holderName || undefined}
          isDisabled={isOffline}
          onPress={() => setIsRenaming(true)}
        />
      )}
      <ListRow
        icon={Send}
        title={t('booking.transfer.title')}
        subtitle={t('booking.transfer.summary')}
        isDisabled={isOffline}
        onPress={() => openScreen('TransferTicket', { ticketId: ticket.id })}
      />
      {ticket.kind === 'rsvp' && (
        <ListRow
          icon={TicketX}
          tone="error"
          title={t('booking.cancelRsvp.action')}
          hasChevron={false}
          isDisabled={cancellation.isDisabled}
          onPress={cancellation.runMutation}
        />
      )}
      {isRenaming && <GuestNameSheet ticket={ticket} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
