import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { layoutStyles, Row } from '@/components/Layout';
import { useEventText } from '@/features/events';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { showToast } from '@/lib/overlays/toast';
import { openScreen } from '@/lib/routes/navigation';
import { countRemainingSeats, hasFewSeats } from '@domain/events/availability';
import { isFreeEvent, type ClubEvent } from '@domain/events/event';
import { createRsvpContract } from '@domain/ticketing/contracts';

/** The price and live remaining capacity, beside the main button. */
export function BookingBar({ event, ...buttonProps }: { event: ClubEvent } & ButtonProps): ReactNode {
  const { t } = useTranslation();
  const { price } = useEventText(event);
  return (
    <Row gap="md">
      <View style={layoutStyles.fill}>
        <AppText variant="figure">{price}</AppText>
        <AppText variant="caption" color={hasFewSeats(event) ? 'warning' : 'textMuted'}>
          {t('booking.seatsLeft', { remaining: countRemainingSeats(event), capacity: event.capacity })}
        </AppText>
      </View>
      <Button {...buttonProps} style={styles.button} />
    </Row>
  );
}

export function SeatRequestBar({
  event,
  isBlocked = false,
}: {
  event: ClubEvent;
  isBlocked?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const rsvp = useMutation(async () => {
    await callFunction(createRsvpContract, { eventId: event.id });
    showToast(t('booking.rsvpDone'));
  });
  const actionLabel = t(isFreeEvent(event) ? 'booking.rsvp' : 'booking.buy');
  return (
    <BookingBar
      event={event}
      label={countRemainingSeats(event) === 0 ? t('events.availability.sold_out') : actionLabel}
      isLoading={rsvp.isPending}
      isDisabled={isBlocked || rsvp.isDisabled}
      onPress={isFreeEvent(event) ? rsvp.runMutation : () => openScreen('Checkout', { eventId: event.id })}
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1.15 } });
