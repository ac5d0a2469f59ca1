import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { EventSummary } from '@/features/events';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { showToast } from '@/lib/overlays/toast';
import type { ScreenProps } from '@/lib/routes';
import { getServices } from '@/lib/services';
import { PaymentPage } from '@/platform/PaymentPage';
import { eventCollection } from '@domain/events/event';
import { buildCheckoutReturnUrl, isOrderPayable, orderCollection } from '@domain/ticketing/order';
import { SECOND_MS } from '@domain/time/durations';

import { PendingOrderStatus, SettledOrderStatus } from '../components/OrderStatus';

function OrderedEvent({ eventId }: { eventId: string }): ReactNode {
  const event = useCachedDocument(eventCollection, eventId).value;
  return event && <EventSummary event={event} />;
}

/** The live order document decides what is shown; the processor's redirect only closes its page. */
export function OrderScreen({ params }: ScreenProps<'Order'>): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime(SECOND_MS);
  const result = useCachedDocument(orderCollection, params.orderId);
  const [isPaying, setIsPaying] = useState(params.step === 'payment');
  const closePaymentPage = (): void => setIsPaying(false);
  const order = result.value;

  if (isPaying && order?.checkoutUrl && isOrderPayable(order, now)) {
    return (
      <StackScreen
        title={t('booking.order.paymentTitle')}
        headerActions={<IconButton icon={X} label={t('common.close')} onPress={closePaymentPage} />}
      >
        <PaymentPage
          title={t('booking.order.paymentTitle')}
          url={order.checkoutUrl}
          returnUrl={buildCheckoutReturnUrl(getServices().settings.linkOrigin)}
          onReturn={closePaymentPage}
          onLoadError={() => {
            closePaymentPage();
            showToast(t('booking.order.pageError'), 'error');
          }}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('booking.order.title')}>
      <ScrollContent>
        <LoadPlaceholder state={result} cardCount={2} />
        {order === null && <Notice message={t('refusals.order_not_found')} />}
        {order && <OrderedEvent eventId={order.eventId} />}
        {order &&
          (isOrderPayable(order, now) ? (
            <PendingOrderStatus order={order} onResume={() => setIsPaying(true)} />
          ) : (
            <SettledOrderStatus order={order} />
          ))}
      </ScrollContent>
    </StackScreen>
  );
}
