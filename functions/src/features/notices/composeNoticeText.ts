import { isFreeEvent, type ClubEvent } from '@domain/events/event';
import type { Locale, Localized } from '@domain/locale';
import { formatMoney } from '@domain/money';
import type { NotificationText } from '@domain/notifications/notification';
import type { NoticeContent } from '@domain/ticketing/notice';
import { formatDate } from '@domain/time/dateFormats';
import { formatTimeZoneCity } from '@domain/time/timeZoneNames';

const ENGLISH_TEXT = {
  titles: {
    reminder: 'Coming up',
    time_changed: 'New time',
    venue_changed: 'New venue',
    time_and_venue_changed: 'New time and venue',
    event_cancelled: 'Cancelled',
    admin_message: 'From the organisers',
    waitlist_offer: 'A seat is waiting for you',
    ticket_received: 'You’ve received a ticket',
    ticket_revoked: 'Ticket no longer valid',
    order_refunded: 'Your refund',
    late_payment_refunded: 'Your refund',
  } satisfies Record<NoticeContent['type'], string>,
  freeEventCancelled: 'We’re sorry, this event won’t take place.',
  paidEventCancelled:
    'We’re sorry, this event won’t take place. Every payment is refunded in full to the buyer.',
  ticketReceived: 'A member has transferred her ticket to you. It’s in your Wallet.',
  ticketRevoked: 'The ticket that was transferred to you has been refunded to its buyer.',
  formatZone: (city: string) => `${city} time`,
  formatSchedule: (start: string, end: string) => `Starts: ${start}\nEnds: ${end}`,
  formatOffer: (deadline: string) =>
    `We’re holding a seat for you until ${deadline}. Open the event to take it.`,
  formatRefund: (amount: string) =>
    `Your order has been cancelled and its tickets are no longer valid. We’re refunding ${amount} to your payment method.`,
  formatLateRefund: (amount: string) =>
    `Your payment arrived after the order had closed, so we couldn’t issue tickets. We’re refunding ${amount} to your payment method.`,
};

const NOTICE_TEXT: Localized<typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  tr: {
    titles: {
      reminder: 'Az kaldı',
      time_changed: 'Zamanı değişti',
      venue_changed: 'Mekânı değişti',
      time_and_venue_changed: 'Zamanı ve mekânı değişti',
      event_cancelled: 'İptal edildi',
      admin_message: 'Organizatörlerden mesaj',
      waitlist_offer: 'Sana yer açıldı',
      ticket_received: 'Sana bir bilet geldi',
      ticket_revoked: 'Biletin artık geçerli değil',
      order_refunded: 'Ücret iadesi',
      late_payment_refunded: 'Ücret iadesi',
    },
    freeEventCancelled: 'Üzgünüz, bu etkinlik yapılmayacak.',
    paidEventCancelled:
      'Üzgünüz, bu etkinlik yapılmayacak. Ödenen ücretin tamamı bileti satın alan kişiye iade edilir.',
    ticketReceived: 'Bir üye biletini sana devretti. Biletin cüzdanında.',
    ticketRevoked: 'Sana devredilen biletin ücreti, satın alan kişiye iade edildi.',
    formatZone: (city) => `${city} saati`,
    formatSchedule: (start, end) => `Başlangıç: ${start}\nBitiş: ${end}`,
    formatOffer: (deadline) =>
      `Senin için bir yer tutuyoruz. Almak için etkinliği aç. Son tarih: ${deadline}.`,
    formatRefund: (amount) =>
      `Siparişin iptal edildi, biletlerin artık geçerli değil. Ödeme yöntemine ${amount} iade ediyoruz.`,
    formatLateRefund: (amount) =>
      `Ödemen sipariş kapandıktan sonra ulaştığı için bilet veremedik. Ödeme yöntemine ${amount} iade ediyoruz.`,
  },
};

/** The reader's own zone is unknown here, so the venue's is always named. */
function formatVenueTime(instant: Date, timeZone: string, locale: Locale): string {
  const zone = NOTICE_TEXT[locale].formatZone(formatTimeZoneCity(timeZone, locale));
  return `${formatDate(instant, 'longDate', locale, timeZone)}, ${formatDate(instant, 'time', locale, timeZone)} (${zone})`;
}

function composeBody(content: NoticeContent, event: ClubEvent, locale: Locale): string {
  const text = NOTICE_TEXT[locale];
  const startTime = formatVenueTime(event.startsAt, event.timeZone, locale);
  const venue = `${event.venueName}, ${event.address}`;
  switch (content.type) {
    case 'reminder':
    case 'venue_changed':
      return `${startTime}\n${venue}`;
    case 'time_changed':
    case 'time_and_venue_changed':
      return `${text.formatSchedule(startTime, formatVenueTime(event.endsAt, event.timeZone, locale))}\n${venue}`;
    case 'event_cancelled':
      return isFreeEvent(event) ? text.freeEventCancelled : text.paidEventCancelled;
    case 'admin_message':
      return content.message;
    case 'waitlist_offer':
      return text.formatOffer(formatVenueTime(content.offerExpiresAt, event.timeZone, locale));
    case 'ticket_received':
      return text.ticketReceived;
    case 'ticket_revoked':
      return text.ticketRevoked;
    case 'order_refunded':
      return text.formatRefund(formatMoney(content.amountMinor, content.currency, locale));
    case 'late_payment_refunded':
      return text.formatLateRefund(formatMoney(content.amountMinor, content.currency, locale));
  }
}

export function composeNoticeText(
  content: NoticeContent,
  event: ClubEvent,
  locale: Locale,
): NotificationText {
  return {
    title: `${NOTICE_TEXT[locale].titles[content.type]}: ${event.title}`,
    body: composeBody(content, event, locale),
  };
}
