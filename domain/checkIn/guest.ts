import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Member } from '../members/member';
import type { Ticket } from '../tickets/ticket';

/** 80 bits: too many to search for a matching token, and a third of a full digest in device storage. */
const TOKEN_HASH_LENGTH = 20;

/** A ticket as the door sees it. It holds no token, so a stored list cannot be turned into QR codes. */
export interface Guest extends Pick<
  Ticket,
  | 'id'
  | 'reference'
  | 'status'
  | 'holderName'
  | 'orderPosition'
  | 'orderQuantity'
  | 'checkedInAt'
  | 'checkInScanId'
> {
  /** The member who holds the ticket for somebody else; `null` on her own ticket. */
  hostName: string | null;
  maskedEmail: string;
  photoUrl: string | null;
  isVip: boolean;
  isHolderSuspended: boolean;
  tokenHash: string;
  revokedTokenHashes: string[];
}

export function hashQrToken(qrToken: string): string {
  return bytesToHex(sha256(utf8ToBytes(qrToken))).slice(0, TOKEN_HASH_LENGTH);
}

/** Keeps enough to tell namesakes apart: `ayse.kocak@example.com` becomes `ay•••k@ex…`. */
export function maskEmail(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const maskedLocalPart =
    localPart.length > 4
      ? `${localPart.slice(0, 2)}•••${localPart.slice(-1)}`
      : `${localPart.slice(0, 1)}•••`;
  return `${maskedLocalPart}@${domain.slice(0, 2)}…`;
}

/** `holder` is undefined when her account has been deleted. */
export function createGuest(ticket: Ticket, holder: Member | undefined): Guest {
  return {
    id: ticket.id,
    reference: ticket.reference,
    status: ticket.status,
    holderName: ticket.holderName,
    hostName: ticket.isGuest ? (holder?.firstName ?? null) : null,
    maskedEmail: holder === undefined ? '' : maskEmail(holder.email),
    photoUrl: ticket.isGuest ? null : (holder?.photoUrl ?? null),
    isVip: !ticket.isGuest && holder?.tier === 'vip',
    isHolderSuspended: holder?.status === 'suspended',
    orderPosition: ticket.orderPosition,
    orderQuantity: ticket.orderQuantity,
    checkedInAt: ticket.checkedInAt,
    checkInScanId: ticket.checkInScanId,
    tokenHash: hashQrToken(ticket.qrToken),
    revokedTokenHashes: ticket.revokedQrTokens.map(hashQrToken),
  };
}
