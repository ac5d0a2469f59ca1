import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import { useFormatters } from '@/hooks/useFormatters';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { memberCollection } from '@domain/members/member';
import { refundOrderContract } from '@domain/ticketing/contracts';
import { orderCollection, type Order } from '@domain/ticketing/order';

import { getOrderState } from '../core/orderState';
import { OrderCard } from './OrderCard';

function OrderDetails({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const buyer = useCachedDocument(memberCollection, order.memberId).value;
  const formatInstant = (instant: Date): string =>
    `${formatDate(instant, 'dateWithYear')} · ${formatDate(instant, 'time')}`;
  const details = [
    ['email', buyer?.email ?? null],
    ['createdAt', formatInstant(order.createdAt)],
    ['failureReason', order.failureReason && t(`ticketing.order.failureReasons.${order.failureReason}`)],
    ['refundReason', order.refundReason && t(`ticketing.order.refundReasons.${order.refundReason}`)],
    ['refundedAt', order.refundedAt && formatInstant(order.refundedAt)],
    ['processorRef', order.processorRef],
  ] as const;
  return (
    <Card>
      {details.map(
        ([name, value]) =>
          value !== null && (
            <View key={name}>
              <AppText variant="caption" color="textMuted">
                {t(`ticketing.order.details.${name}`)}
              </AppText>
              <AppText selectable>{value}</AppText>
            </View>
          ),
      )}
    </Card>
  );
}

function RefundAction({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const state = getOrderState(order);
  const mutation = useMutation(
    async () => {
      const amount = formatMoney(order.amountMinor, order.currency);
      const isConfirmed =
        state === 'refund_failing' ||
        (await requestConfirmation({
          title: t('ticketing.refund.confirmTitle'),
          message: t('ticketing.refund.confirmMessage', { count: order.quantity }),
          confirmLabel: t('ticketing.refund.confirm', { amount }),
          isDestructive: true,
        }));
      if (isConfirmed) await callFunction(refundOrderContract, { orderId: order.id });
    },
    { errorDisplay: 'inline' },
  );

  if (state === 'paid')
    return (
      <SubmitButton mutation={mutation} label={t('ticketing.refund.action')} icon={Undo2} variant="danger" />
    );
  if (state !== 'refund_failing') return null;
  return (
    <>
      <Notice tone="warning" message={t('ticketing.refund.failing', { count: order.refundAttemptCount })} />
      <SubmitButton mutation={mutation} label={t('ticketing.refund.retry')} icon={RotateCw} />
    </>
  );
}

/** Follows the order itself, because a refund can take it out of the filtered list that opened the sheet. */
export function OrderSheet({
  initialOrder,
  onClose,
}: {
  initialOrder: Order;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { value, isLive } = useCachedDocument(orderCollection, initialOrder.id);
  const order = isLive && value ? value : initialOrder;
  return (
    <Sheet title={t('ticketing.order.title')} onClose={onClose}>
      <OrderCard order={order} />
      <OrderDetails order={order} />
      <RefundAction order={order} />
    </Sheet>
  );
}
