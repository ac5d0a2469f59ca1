import { z } from 'zod';

import { ticketStatusSchema } from '../tickets/ticket';
import type { Guest } from './guest';

/** A boolean as 0 or 1, which is shorter in JSON. */
const flagSchema = z.number();

/** A `Guest` without field names, which would double the size of a list on the wire and in device storage. */
export const guestRowSchema = z.tuple([
  z.string(),
  z.string(),
  ticketStatusSchema,
  z.string(),
  z.string().nullable(),
  z.string(),
  z.string().nullable(),
  flagSchema,
  z.number(),
  z.number(),
  z.number().nullable(),
  z.string().nullable(),
  z.string(),
  z.array(z.string()),
  flagSchema,
]);
export type GuestRow = z.infer<typeof guestRowSchema>;

export function encodeGuest(guest: Guest): GuestRow {
  return [
    guest.id,
    guest.reference,
    guest.status,
    guest.holderName,
    guest.hostName,
    guest.maskedEmail,
    guest.photoUrl,
    Number(guest.isHolderSuspended),
    guest.orderPosition,
    guest.orderQuantity,
    guest.checkedInAt?.getTime() ?? null,
    guest.checkInScanId,
    guest.tokenHash,
    guest.revokedTokenHashes,
    Number(guest.isVip),
  ];
}

export function decodeGuest(row: GuestRow): Guest {
  return {
    id: row[0],
    reference: row[1],
    status: row[2],
    holderName: row[3],
    hostName: row[4],
    maskedEmail: row[5],
    photoUrl: row[6],
    isHolderSuspended: row[7] === 1,
    orderPosition: row[8],
    orderQuantity: row[9],
    checkedInAt: row[10] === null ? null : new Date(row[10]),
    checkInScanId: row[11],
    tokenHash: row[12],
    revokedTokenHashes: row[13],
    isVip: row[14] === 1,
  };
}
