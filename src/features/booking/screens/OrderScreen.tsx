import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentLoader } from '@/components/DocumentLoader';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { EventSummary } from '@/features/events';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import { showToast } from '@/lib/overlays/toast';
import type { ScreenProps } from '@/lib/routes';
import { getServices } from '@/lib/services';
import { PaymentPage } from '@/platform/PaymentPage';
import { eventCollection } from '@domain/events/event';
import { buildCheckoutReturnUrl, orderCollection, type Order } from '@domain/ticketing/order';

import { PendingOrderStatus, SettledOrderStatus } from '../components/OrderStatus';

function OrderedEvent({ eventId }: { eventId: string }): ReactNode {
  const event = useCachedDocument(eventCollection, eventId).value;
  return event && <EventSummary event={event} />;
}

/** The live order document decides what is shown; the processor's redirect only closes its page. */
function OrderDetail({ order, startsOnPayment }: { order: Order; startsOnPayment: boolean }): ReactNode {
  const { t } = useTranslation();
  const [isPaying, setIsPaying] = useState(startsOnPayment);
  const closePaymentPage = (): void => setIsPaying(false);
  const isUnpaid = order.status === 'created';

  if (isPaying && isUnpaid && order.checkoutUrl !== null) {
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
          onAppLinkError={() => showToast(t('booking.order.appLinkError'), 'error')}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('booking.order.title')}>
      <ScrollContent>
        <OrderedEvent eventId={order.eventId} />
        {isUnpaid ? (
          <PendingOrderStatus order={order} onResume={() => setIsPaying(true)} />
        ) : (
          <SettledOrderStatus order={order} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function OrderScreen({ params }: ScreenProps<'Order'>): ReactNode {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collection={orderCollection}
      documentId={params.orderId}
      title={t('booking.order.title')}
      cardCount={2}
      notFoundState={<Notice message={t('refusals.order_not_found')} />}
    >
      {(order) => <OrderDetail order={order} startsOnPayment={params.step === 'payment'} />}
    </DocumentLoader>
  );
}
