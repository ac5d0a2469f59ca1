import type { Tone } from '@/constants/theme';
import type { WalletItem } from '@/features/tickets';
import { hasEventEnded } from '@domain/events/event';

export const OUTCOME_TONES = {
  checkedIn: 'success',
  attended: 'success',
  unused: 'neutral',
  refunded: 'neutral',
  cancelled: 'neutral',
  eventCancelled: 'error',
} as const satisfies Record<string, Tone>;

/** Why a ticket can no longer be used. */
export function getTicketOutcome({ ticket, event }: WalletItem, now: Date): keyof typeof OUTCOME_TONES {
  if (event.status === 'cancelled') return 'eventCancelled';
  if (ticket.status === 'checked_in') return hasEventEnded(event, now) ? 'attended' : 'checkedIn';
  if (ticket.status === 'valid') return 'unused';
  return ticket.status === 'refunded' ? 'refunded' : 'cancelled';
}
