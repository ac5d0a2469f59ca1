import { randomUUID } from 'expo-crypto';

import { RefusalError } from '@/lib/errors';
import { logError, runInBackground } from '@/lib/logging';
import type { Guest } from '@domain/checkIn/guest';
import { decodeGuest } from '@domain/checkIn/guestRow';
import {
  decideAdmission,
  findTokenRefusal,
  type ScanOutcome,
  type TicketCredential,
} from '@domain/checkIn/scanOutcome';
import { applyAction, NOT_CHECKED_IN } from '@domain/checkIn/unsyncedAction';
import type { ClubEvent } from '@domain/events/event';

import { findGuestRow, guestListIndex, updateGuestRow } from '../store/guestListStore';
import { listTicketActions, storeAction } from '../store/unsyncedActions';
import { canReachServer, sendScan, type NewScan, type ScanResponse } from './sendScan';

const SERVER_DECISION_TIMEOUT_MS = 800;

interface Decision {
  outcome: ScanOutcome;
  guest?: Guest;
  checkedInAt?: Date | null;
}
export type Verdict = NewScan & Decision;

export interface CheckInOptions {
  /** Admits a ticket that is missing from the stored list. The server verifies it at the next sync. */
  admitsUnlisted?: boolean;
}

/** Resolves to `null` when no answer arrives in time. The SDK's own timeout excludes its token refresh. */
function requestResponse(scan: NewScan): Promise<ScanResponse | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), SERVER_DECISION_TIMEOUT_MS);
    sendScan(scan)
      .finally(() => clearTimeout(timer))
      .then(resolve, (error: unknown) => {
        if (error instanceof RefusalError) return reject(error);
        logError(`Sending scan ${scan.scanId}`, error);
        resolve(null);
      });
  });
}

async function decideOnServer(scan: NewScan): Promise<Decision | null> {
  // The server must receive one ticket's actions in order.
  const hasEarlierActions =
    scan.credential !== null && listTicketActions(scan.eventId, scan.credential.ticketId).length > 0;
  const response = canReachServer() && !hasEarlierActions ? await requestResponse(scan) : null;
  if (response === null) return null;
  const { reason = 'checked_in', guestRow, checkedInAt } = response;
  if (guestRow !== undefined) runInBackground('Storing a guest', updateGuestRow(scan.eventId, guestRow));
  return { outcome: reason, guest: guestRow && decodeGuest(guestRow), checkedInAt };
}

function decideUnlisted(eventId: string, ticketId: string, { admitsUnlisted }: CheckInOptions): Decision {
  const { checkedInAt } = listTicketActions(eventId, ticketId).reduce(applyAction, NOT_CHECKED_IN);
  if (checkedInAt !== null) return { outcome: 'already_checked_in', checkedInAt };
  if (guestListIndex.getValue().some((list) => findGuestRow(list.eventId, ticketId))) {
    return { outcome: 'wrong_event' };
  }
  return { outcome: admitsUnlisted ? 'checked_in' : 'not_listed' };
}

function decideOnDevice(
  event: ClubEvent,
  credential: TicketCredential | null,
  options: CheckInOptions,
): Decision {
  if (credential === null) return { outcome: 'unknown_code' };
  const row = findGuestRow(event.id, credential.ticketId);
  if (row === undefined) return decideUnlisted(event.id, credential.ticketId, options);
  const guest = listTicketActions(event.id, credential.ticketId).reduce(applyAction, decodeGuest(row));
  const tokenRefusal = findTokenRefusal(guest, credential.qrToken);
  if (tokenRefusal === 'transferred') return { outcome: 'transferred' };
  const outcome = decideAdmission(guest, event.status);
  if (tokenRefusal === null) return { outcome, guest, checkedInAt: guest.checkedInAt };
  // A transfer after the last sync gave the ticket a token that the list does not have.
  return outcome === 'checked_in'
    ? { outcome: options.admitsUnlisted ? outcome : 'not_listed' }
    : { outcome, checkedInAt: guest.checkedInAt };
}

/** Asks the server first. A verdict that the device decided is on disk before it is returned. */
export async function checkInGuest(
  event: ClubEvent,
  credential: TicketCredential | null,
  options: CheckInOptions = {},
): Promise<Verdict> {
  const scan = { eventId: event.id, scanId: randomUUID(), credential };
  const scannedAt = new Date();
  const serverDecision = await decideOnServer(scan);
  if (serverDecision !== null) return { ...scan, ...serverDecision };
  const decision = decideOnDevice(event, credential, options);
  await storeAction({ type: 'scan', ...scan, scannedAt, outcome: decision.outcome });
  return { ...scan, ...decision };
}
