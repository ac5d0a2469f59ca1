import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { FooterBar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { MutationButton } from '@/components/MutationButton';
import { Notice } from '@/components/Notice';
import { useHeldTickets } from '@/features/tickets';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsVip } from '@/hooks/useIsVip';
import { openScreen, openTab } from '@/lib/routes/navigation';
import { getAvailability } from '@domain/events/availability';
import { isFreeEvent, type ClubEvent } from '@domain/events/event';
import type { Order } from '@domain/ticketing/order';
import { isWaitlistOpen } from '@domain/ticketing/waitlistEntry';
import type { Ticket } from '@domain/tickets/ticket';

import { useUnpaidOrders, useWaitlistEntries } from '../core/pendingBookings';
import { useCancelRsvp } from '../core/useCancelRsvp';
import { useHoldText } from '../core/useHoldText';
import { BookingBar, SeatRequestBar } from './BookingBar';
import { JoinWaitlistButton, OfferActions, WaitingActions } from './WaitlistActions';

function UnpaidOrderActions({ event, order }: { event: ClubEvent; order: Order }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="warning" icon={Clock} message={useHoldText(order)} />
      <BookingBar
        event={event}
        label={t('booking.order.open')}
        onPress={() => openScreen('Order', { orderId: order.id })}
      />
    </>
  );
}

function HolderActions({
  event,
  tickets,
  canBuyMore,
}: {
  event: ClubEvent;
  tickets: Ticket[];
  canBuyMore: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const cancellation = useCancelRsvp(event.id);
  const canCancel = tickets.some(({ kind, status }) => kind === 'rsvp' && status === 'valid');
  return (
    <>
      <Row style={styles.holderRow}>
        <Badge label={t('events.going')} tone="success" icon={Check} />
        {canCancel && (
          <MutationButton mutation={cancellation} label={t('booking.cancelRsvp.action')} variant="text" />
        )}
        {canBuyMore && (
          <Button
            label={t('booking.buyMore')}
            variant="text"
            onPress={() => openScreen('Checkout', { eventId: event.id })}
          />
        )}
      </Row>
      <BookingBar
        event={event}
        label={t('booking.viewTickets', { count: tickets.length })}
        icon={QrCode}
        onPress={() => openTab('Wallet', { eventId: event.id })}
      />
    </>
  );
}

function BookingActions({ event }: { event: ClubEvent }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const tickets = useHeldTickets(event.id);
  const order = useUnpaidOrders().find(({ eventId }) => eventId === event.id);
  const entry = useWaitlistEntries().find(({ eventId }) => eventId === event.id);
  const isEligible = useIsVip() || !event.vipOnly;
  const availability = getAvailability(event, now);
  const isAvailable = availability === 'available';

  if (order && event.status === 'published') return <UnpaidOrderActions event={event} order={order} />;
  if (availability === 'draft' || availability === 'cancelled' || availability === 'ended') {
    return <Notice tone="neutral" message={t(`booking.closed.${availability}`)} />;
  }
  if (tickets.length > 0)
    return (
      <HolderActions
        event={event}
        tickets={tickets}
        canBuyMore={isAvailable && isEligible && !isFreeEvent(event)}
      />
    );
  if (!isEligible)
    return <BookingBar event={event} label={t('booking.upgrade')} onPress={() => openScreen('VipUpgrade')} />;
  if (entry?.offerExpiresAt) return <OfferActions event={event} expiresAt={entry.offerExpiresAt} />;
  if (entry?.status === 'waiting') return <WaitingActions event={event} />;
  return (
    <>
      {availability === 'reserved' && (
        <Notice tone="warning" icon={Clock} message={t('refusals.seats_reserved')} />
      )}
      <SeatRequestBar event={event} isBlocked={!isAvailable} />
      {!isAvailable && isWaitlistOpen(event, now) && <JoinWaitlistButton eventId={event.id} />}
    </>
  );
}

export function BookingFooter({ event }: { event: ClubEvent }): ReactNode {
  return (
    <FooterBar>
      <BookingActions event={event} />
    </FooterBar>
  );
}

const styles = StyleSheet.create({ holderRow: { justifyContent: 'space-between' } });
