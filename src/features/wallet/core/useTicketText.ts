import { useTranslation } from 'react-i18next';

import { useEventText } from '@/features/events';
import type { WalletItem } from '@/features/tickets';
import { useFormatters } from '@/hooks/useFormatters';
import { buildQrText } from '@domain/tickets/qrText';
import { formatTicketReference } from '@domain/tickets/ticket';
import { convertToLocalDateTime, countCalendarDays } from '@domain/time/timeZones';

import type { TicketText } from './ticketText';

const EVENING_START = '17:00';

/** Without `now`, the schedule has no word such as "Tomorrow", and can be stored. */
export function useTicketText({ ticket, event }: WalletItem, now: Date | null): TicketText {
  const { t } = useTranslation();
  const { formatUpperCase } = useFormatters();
  const { startTime, startDateTime } = useEventText(event);
  const isEvening = convertToLocalDateTime(event.startsAt, event.timeZone).time >= EVENING_START;
  const dayName =
    now &&
    ([isEvening ? 'tonight' : 'today', 'tomorrow'] as const)[
      countCalendarDays(now, event.startsAt, event.timeZone)
    ];
  const { orderPosition: position, orderQuantity: total } = ticket;
  return {
    schedule: formatUpperCase(dayName ? `${t(`wallet.days.${dayName}`)} · ${startTime}` : startDateTime),
    position: total > 1 ? t('wallet.position', { position, total }) : '',
    title: event.title,
    qrText: buildQrText(ticket),
    qrLabel: t('wallet.qrLabel', { title: event.title }),
    holderLabel: t('wallet.holder'),
    holderName: ticket.holderName || t('wallet.unnamedGuest'),
    referenceLabel: t('wallet.reference'),
    reference: formatTicketReference(ticket.reference),
  };
}
