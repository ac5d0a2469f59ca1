import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { layoutStyles, Row } from '@/components/Layout';
import { MutationButton } from '@/components/MutationButton';
import { useFormatters } from '@/hooks/useFormatters';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { openTab, replaceScreen } from '@/lib/routes/navigation';
import { cancelOrderContract } from '@domain/ticketing/contracts';
import type { Order } from '@domain/ticketing/order';

import { useHoldText } from '../core/useHoldText';

export function PendingOrderStatus({ order, onResume }: { order: Order; onResume: () => void }): ReactNode {
  const { t } = useTranslation();
  const holdText = useHoldText(order);
  const cancellation = useMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('booking.order.cancel.title'),
      message: t('booking.order.cancel.message'),
      confirmLabel: t('booking.order.cancel.action'),
      cancelLabel: t('booking.order.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await callFunction(cancelOrderContract, { orderId: order.id });
  });
  return (
    <EmptyState
      icon={Clock}
      tone="warning"
      title={t('booking.order.pending.title')}
      message={t('booking.order.pending.message')}
    >
      <Row style={layoutStyles.centered}>
        <Badge tone="warning" label={holdText} />
      </Row>
      <Button
        label={t('booking.order.resume')}
        isDisabled={cancellation.isDisabled || order.checkoutUrl === null}
        onPress={onResume}
      />
      <MutationButton mutation={cancellation} label={t('booking.order.cancel.action')} variant="text" />
    </EmptyState>
  );
}

/** An order that can no longer be paid. */
export function SettledOrderStatus({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(order.amountMinor, order.currency);
  const { eventId } = order;
  if (order.refundStatus !== null) {
    const stage = order.refundStatus === 'done' ? 'done' : 'queued';
    return (
      <EmptyState
        icon={Undo2}
        title={t(`booking.order.refund.${stage}`)}
        message={t('booking.order.refund.message', { amount })}
      />
    );
  }
  if (order.status === 'paid') {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t('booking.order.paid.title')}
        message={t('booking.order.paid.message', { count: order.quantity, amount })}
      >
        <Button label={t('booking.order.openWallet')} onPress={() => openTab('Wallet', { eventId })} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CircleX}
      tone="error"
      title={t('booking.order.failed.title')}
      message={t(`booking.order.failed.reasons.${order.failureReason ?? 'expired'}`)}
    >
      {order.failureReason !== 'event_cancelled' && (
        <Button label={t('common.retry')} onPress={() => replaceScreen('Checkout', { eventId })} />
      )}
      <Button label={t('booking.order.openWallet')} variant="text" onPress={() => openTab('Wallet')} />
    </EmptyState>
  );
}
