import type { Tone } from '@/constants/theme';
import type { Order } from '@domain/ticketing/order';

export const ORDER_STATE_TONES = {
  created: 'warning',
  paid: 'success',
  failed: 'neutral',
  refund_queued: 'warning',
  refund_failing: 'error',
  refunded: 'neutral',
} as const satisfies Record<string, Tone>;

/** A refund in progress takes precedence over `status`, which changes only when the refund is done. */
export function getOrderState({ status, refundStatus }: Order): keyof typeof ORDER_STATE_TONES {
  return refundStatus === null || refundStatus === 'done' ? status : `refund_${refundStatus}`;
}
