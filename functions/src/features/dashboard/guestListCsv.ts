import { stringify } from 'csv-stringify/sync';

import { LANGUAGE_TAGS, type Locale, type Localized } from '@domain/locale';
import type { Member } from '@domain/members/member';
import { formatTicketReference, type Ticket, type TicketStatus } from '@domain/tickets/ticket';
import { convertToLocalDateTime } from '@domain/time/timeZones';

export type CsvRecord = Record<
  'name' | 'hostName' | 'email' | 'reference' | 'status' | 'checkedInAt',
  string
>;

const HEADERS: Localized<CsvRecord> = {
  en: {
    name: 'Name',
    hostName: 'Guest of',
    email: 'Email',
    reference: 'Reference',
    status: 'Status',
    checkedInAt: 'Checked in at',
  },
  tr: {
    name: 'Ad',
    hostName: 'Davet eden',
    email: 'E-posta',
    reference: 'Bilet kodu',
    status: 'Durum',
    checkedInAt: 'Giriş zamanı',
  },
};

const STATUS_LABELS: Localized<Record<TicketStatus, string>> = {
  en: {
    pending_payment: 'Unpaid',
    valid: 'Valid',
    checked_in: 'Checked in',
    cancelled: 'Cancelled',
    refunded: 'Refunded',
  },
  tr: {
    pending_payment: 'Ödenmedi',
    valid: 'Geçerli',
    checked_in: 'Giriş yaptı',
    cancelled: 'İptal edildi',
    refunded: 'İade edildi',
  },
};

export function createCsvRecord(
  ticket: Ticket,
  holder: Member | undefined,
  timeZone: string,
  locale: Locale,
): CsvRecord {
  const checkInTime = ticket.checkedInAt && convertToLocalDateTime(ticket.checkedInAt, timeZone);
  return {
    name: ticket.holderName,
    hostName: ticket.isGuest ? (holder?.firstName ?? '') : '',
    email: holder?.email ?? '',
    // The space also keeps Excel from reading a reference such as 234E56 as a number.
    reference: formatTicketReference(ticket.reference),
    status: STATUS_LABELS[locale][ticket.status],
    // Excel reads this form as a date in every region.
    checkedInAt: checkInTime === null ? '' : `${checkInTime.date} ${checkInTime.time}`,
  };
}

/** Sorts by name; an unnamed guest follows her host. Without the BOM, Excel would not decode the text as UTF-8. */
export function formatGuestListCsv(records: readonly CsvRecord[], locale: Locale, delimiter: string): string {
  const collator = new Intl.Collator(LANGUAGE_TAGS[locale]);
  const getSortKey = ({ name, hostName }: CsvRecord): string => (name === '' ? `${hostName} ` : name);
  const sortedRecords = records.toSorted((left, right) =>
    collator.compare(getSortKey(left), getSortKey(right)),
  );
  return stringify([HEADERS[locale], ...sortedRecords], {
    columns: Object.keys(HEADERS[locale]),
    delimiter,
    bom: true,
    escape_formulas: true,
    quoted: true,
    record_delimiter: 'windows',
  });
}
