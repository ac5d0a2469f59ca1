import { z } from 'zod';

import { defineCallable } from '../callable';
import { emptySchema, idSchema, isoInstantSchema, makeNullable, requestIdSchema } from '../fields';
import { guestRowSchema } from './guestRow';
import { scanRefusalSchema, type ScanOutcome } from './scanOutcome';

/** The capacity of the largest QR code. */
const MAX_QR_TEXT_LENGTH = 7089;

/** The coarse `result` of each outcome; `reason` carries the exact refusal. */
export const CHECK_IN_RESULTS = {
  checked_in: 'checked_in',
  already_checked_in: 'already_checked_in',
  wrong_event: 'wrong_event',
  unpaid: 'invalid_status',
  refunded: 'invalid_status',
  cancelled: 'invalid_status',
  suspended_holder: 'invalid_status',
  transferred: 'unknown_ticket',
  unknown_code: 'unknown_ticket',
  not_listed: 'unknown_ticket',
} as const satisfies Record<ScanOutcome, string>;

export const checkInTicketContract = defineCallable({
  name: 'checkInTicket',
  access: 'admin',
  input: z
    .object({
      eventId: idSchema,
      scanId: requestIdSchema,
      qrText: makeNullable(z.string().max(MAX_QR_TEXT_LENGTH)),
      ticketId: makeNullable(idSchema),
      /** Marks a scan that the device decided. Any year is accepted, so that a wrong clock cannot lose it. */
      scannedOfflineAt: makeNullable(z.iso.datetime({ offset: true }).transform((text) => new Date(text))),
      /** Why the device refused. Such a scan is logged and does not check the ticket in. */
      offlineRefusal: makeNullable(scanRefusalSchema),
    })
    .refine(({ qrText, ticketId }) => (qrText === null) !== (ticketId === null), {
      error: 'Exactly one of qrText and ticketId is required.',
      path: ['qrText'],
    }),
  output: z.object({
    result: z.enum(CHECK_IN_RESULTS),
    reason: scanRefusalSchema.optional(),
    checkedInAt: isoInstantSchema.optional(),
    holderName: z.string().optional(),
    reference: z.string().optional(),
    /** The ticket's current state, when it is for this event and the request identified it. */
    guestRow: guestRowSchema.optional(),
  }),
});

export const undoCheckInContract = defineCallable({
  name: 'undoCheckIn',
  access: 'admin',
  input: z.object({
    ticketId: idSchema,
    /** The scan to undo. A check-in by another scan stays, so a late or repeated request is harmless. */
    scanId: idSchema.nullable(),
  }),
  output: emptySchema,
});

const guestRowsSchema = z.object({
  guestRows: z.array(guestRowSchema),
  /** The `changedSince` of the next `getGuestListChanges` request. */
  syncCursor: z.string(),
});

export const getGuestListPageContract = defineCallable({
  name: 'getGuestListPage',
  access: 'admin',
  input: z.object({ eventId: idSchema, afterTicketId: makeNullable(idSchema) }),
  output: guestRowsSchema.extend({
    /** The next page's `afterTicketId`; `null` on the last page. */
    lastTicketId: idSchema.nullable(),
  }),
});

export const getGuestListChangesContract = defineCallable({
  name: 'getGuestListChanges',
  access: 'admin',
  input: z.object({ eventId: idSchema, changedSince: isoInstantSchema }),
  output: guestRowsSchema,
});
