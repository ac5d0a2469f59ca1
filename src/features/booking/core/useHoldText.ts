import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { ORDER_HOLD_DURATION_MS, type Order } from '@domain/ticketing/order';
import { MINUTE_MS, SECOND_MS } from '@domain/time/durations';

const CLOCK_SKEW_TOLERANCE_MS = MINUTE_MS;

/** The countdown of an unpaid order. It shows no time when the device's clock lies outside the hold. */
export function useHoldText({ expiresAt }: Order): string {
  const { t } = useTranslation();
  const remainingMs = expiresAt.getTime() - useCurrentTime(SECOND_MS).getTime();
  if (remainingMs < 0 || remainingMs > ORDER_HOLD_DURATION_MS + CLOCK_SKEW_TOLERANCE_MS)
    return t('booking.order.unpaid');
  const secondCount = Math.floor(Math.min(remainingMs, ORDER_HOLD_DURATION_MS) / SECOND_MS);
  return t('booking.order.countdown', {
    time: `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`,
  });
}
