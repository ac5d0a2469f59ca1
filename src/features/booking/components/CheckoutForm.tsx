import { randomUUID } from 'expo-crypto';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { layoutStyles, Row } from '@/components/Layout';
import { Hint, Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { EventSummary } from '@/features/events';
import { useHeldTickets } from '@/features/tickets';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatters } from '@/hooks/useFormatters';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { RefusalError } from '@/lib/errors';
import { replaceScreen } from '@/lib/routes/navigation';
import { countRemainingSeats } from '@domain/events/availability';
import type { ClubEvent } from '@domain/events/event';
import { MAX_NAME_LENGTH } from '@domain/fields';
import { createOrderContract } from '@domain/ticketing/contracts';
import { MAX_ORDER_QUANTITY } from '@domain/ticketing/order';

import { useUnpaidOrders } from '../core/pendingBookings';

export function CheckoutForm({ event }: { event: ClubEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [quantity, setQuantity] = useState(1);
  const [typedNames, setTypedNames] = useState<Record<number, string>>({});
  const ownTicketCount = useHeldTickets(event.id).some(({ isGuest }) => !isGuest) ? 0 : 1;
  const unpaidOrder = useUnpaidOrders().find(({ eventId }) => eventId === event.id);
  const guestNames = Array.from({ length: quantity - ownTicketCount }, (_, index) => typedNames[index] ?? '');
  const maxQuantity = Math.max(1, Math.min(MAX_ORDER_QUANTITY, countRemainingSeats(event)));
  const unitPrice = formatMoney(event.priceMinor, event.currency);
  const total = formatMoney(event.priceMinor * quantity, event.currency);

  // Only the same order, retried after a lost response, may reuse its request id.
  const requestIdsRef = useRef<Record<string, string>>({});
  const releaseGuard = useDiscardGuard(guestNames.some((name) => name.trim() !== ''));

  async function submitOrder(): Promise<void> {
    const input = {
      eventId: event.id,
      quantity,
      guestNames,
      expectedAmountMinor: event.priceMinor * quantity,
    };
    const requestId = (requestIdsRef.current[JSON.stringify(input)] ??= randomUUID());
    const { orderId } = await callFunction(createOrderContract, { ...input, requestId }).catch(
      (error: unknown) => {
        if (error instanceof RefusalError) requestIdsRef.current = {};
        throw error;
      },
    );
    releaseGuard();
    replaceScreen('Order', { orderId, step: 'payment' });
  }
  const mutation = useMutation(submitOrder, { errorDisplay: 'inline' });

  return (
    <StackScreen
      title={t('booking.checkout.title')}
      footer={
        unpaidOrder && !mutation.isPending ? (
          <>
            <Notice tone="warning" message={t('refusals.unpaid_order_exists')} />
            <Button
              label={t('booking.order.open')}
              onPress={() => replaceScreen('Order', { orderId: unpaidOrder.id })}
            />
          </>
        ) : (
          <SubmitButton mutation={mutation} label={t('booking.checkout.submit')} icon={Lock} />
        )
      }
    >
      <ScrollContent>
        <EventSummary event={event} />
        <Card>
          <Row>
            <View style={layoutStyles.fill}>
              <AppText variant="bodyStrong">{t('booking.checkout.tickets')}</AppText>
              <AppText variant="caption" color="textMuted">
                {t('booking.checkout.unitPrice', { price: unitPrice, maximum: maxQuantity })}
              </AppText>
            </View>
            <IconButton
              icon={Minus}
              label={t('booking.checkout.fewer')}
              hasBackground
              isDisabled={quantity <= 1}
              onPress={() => setQuantity(quantity - 1)}
            />
            <AppText aria-live="polite" variant="figure" isCentered style={styles.quantity}>
              {quantity}
            </AppText>
            <IconButton
              icon={Plus}
              label={t('booking.checkout.more')}
              hasBackground
              isDisabled={quantity >= maxQuantity}
              onPress={() => setQuantity(quantity + 1)}
            />
          </Row>
        </Card>
        {guestNames.map((name, index) => (
          <TextField
            key={index}
            label={t('booking.checkout.guestName', { count: guestNames.length, position: index + 1 })}
            value={name}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            onChangeText={(text) => setTypedNames({ ...typedNames, [index]: text })}
          />
        ))}
        <Card>
          <Row>
            <AppText color="textMuted" style={layoutStyles.fill}>{`${quantity} × ${unitPrice}`}</AppText>
            <AppText color="textMuted">{total}</AppText>
          </Row>
          <Divider />
          <Row>
            <AppText variant="bodyStrong" style={layoutStyles.fill}>
              {t('booking.checkout.total')}
            </AppText>
            <AppText variant="figure">{total}</AppText>
          </Row>
        </Card>
        <Hint icon={Clock} message={t('booking.checkout.holdNotice')} />
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ quantity: { minWidth: 28 } });
