import { buildGuestTicketsQuery } from '@domain/checkIn/queries';
import type { exportGuestListContract } from '@domain/dashboard/contracts';
import { memberCollection } from '@domain/members/member';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { Handler } from '@server/lib/callable';
import { iteratePages, readDocumentsById } from '@server/lib/firestore';
import { readEvent } from '@server/lib/readEvent';

import { createCsvRecord, formatGuestListCsv, type CsvRecord } from './guestListCsv';

/** The file holds full email addresses, so each export is audited. */
export const exportGuestList: Handler<typeof exportGuestListContract> = async (
  context,
  { eventId, locale, delimiter },
) => {
  const { firestore } = context;
  const event = await readEvent(firestore, eventId);
  const records: CsvRecord[] = [];
  for await (const page of iteratePages(firestore, buildGuestTicketsQuery(eventId))) {
    const tickets = page.filter(({ issuedAt }) => issuedAt !== null);
    const holders = await readDocumentsById(
      firestore,
      memberCollection,
      tickets.map(({ memberId }) => memberId),
    );
    for (const ticket of tickets) {
      records.push(createCsvRecord(ticket, holders.get(ticket.memberId), event.timeZone, locale));
    }
  }
  await firestore.runTransaction((transaction) => {
    recordAuditEntry(context, transaction, {
      action: 'guest_list_exported',
      targetId: eventId,
      targetLabel: event.title,
    });
    return Promise.resolve();
  });
  return { csvText: formatGuestListCsv(records, locale, delimiter) };
};
