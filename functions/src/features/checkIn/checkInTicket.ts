import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { CHECK_IN_RESULTS, type checkInTicketContract } from '@domain/checkIn/contracts';
import { encodeGuest } from '@domain/checkIn/guestRow';
import {
  boundScanTime,
  categorizeScan,
  SCAN_RETENTION_MS,
  scanCollection,
  type Scan,
} from '@domain/checkIn/scan';
import { decideAdmission, findTokenRefusal, parseCredential } from '@domain/checkIn/scanOutcome';
import type { CheckInState } from '@domain/checkIn/unsyncedAction';
import { ticketCollection } from '@domain/tickets/ticket';
import { addMilliseconds } from '@domain/time/durations';
import type {
  DeferredCallerContext,
  DeferredCallerHandler,
  HandlerInput,
  HandlerOutput,
} from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { readScanState, type ScanState } from './readScanState';

type Contract = typeof checkInTicketContract;
/** The input with `qrText` resolved into `ticketId` and `qrToken`. */
type ScanRequest = HandlerInput<Contract> & { qrToken: string | null };

const MAX_ATTEMPT_COUNT = 5;
/** The ticket changed after it was read, or a concurrent request logged the same `scanId`. */
const WRITE_CONFLICT_CODES = new Set<unknown>([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS]);

function wasAdmittedOffline({ scannedOfflineAt, offlineRefusal }: ScanRequest): boolean {
  return scannedOfflineAt !== null && offlineRefusal === null;
}

function createScan(
  request: ScanRequest,
  { event, ticketState }: ScanState,
  actorId: string,
  now: Date,
): Scan {
  const tokenRefusal = ticketState && findTokenRefusal(ticketState.guest, request.qrToken);
  const verified = tokenRefusal === null ? ticketState : undefined;
  const ticketOutcome =
    verified &&
    (verified.ticket.eventId === event.id ? decideAdmission(verified.guest, event.status) : 'wrong_event');
  const outcome = request.offlineRefusal ?? ticketOutcome ?? tokenRefusal ?? 'unknown_code';
  const scannedAt =
    request.scannedOfflineAt === null ? now : boundScanTime(request.scannedOfflineAt, event, now);
  return {
    id: request.scanId,
    eventId: event.id,
    actorId,
    ticketId: request.ticketId,
    reference: tokenRefusal === 'unknown_code' ? null : (ticketState?.ticket.reference ?? null),
    holderId: verified?.ticket.memberId ?? null,
    holderName: verified?.guest.holderName ?? null,
    hostName: verified?.guest.hostName ?? null,
    outcome,
    category: categorizeScan(outcome, wasAdmittedOffline(request)),
    checkedInAt: outcome === 'checked_in' ? scannedAt : (verified?.ticket.checkedInAt ?? null),
    isManual: request.qrText === null,
    isOffline: request.scannedOfflineAt !== null,
    scannedAt,
    expiresAt: addMilliseconds(now, SCAN_RETENTION_MS),
  };
}

async function recordScan(
  { firestore, callerId, getCurrentTime }: DeferredCallerContext,
  request: ScanRequest,
  state: ScanState,
): Promise<Scan> {
  const scan = createScan(request, state, callerId, getCurrentTime());
  const batch = firestore.batch().create(getReference(firestore, scanCollection, scan.id), scan);
  if (scan.outcome === 'checked_in' && state.ticketState !== undefined) {
    batch.update(
      getReference(firestore, ticketCollection, state.ticketState.ticket.id),
      { ...getCheckInState(scan), updatedAt: getCurrentTime() },
      { lastUpdateTime: state.ticketState.updateTime },
    );
  }
  await batch.commit();
  return scan;
}

function getCheckInState(scan: Scan): CheckInState {
  return { status: 'checked_in', checkedInAt: scan.scannedAt, checkInScanId: scan.id };
}

async function replayScan(
  { firestore }: DeferredCallerContext,
  request: ScanRequest,
  scan: Scan,
): Promise<void> {
  if (scan.eventId !== request.eventId || scan.ticketId !== request.ticketId) {
    throw createRefusal('invalid_input', `scanId ${scan.id} was used for another event or ticket.`);
  }
  // The first response was a refusal that did not reach the device in time, and the device admitted her.
  if (scan.category === 'refused' && wasAdmittedOffline(request)) {
    await getReference(firestore, scanCollection, scan.id).update({
      category: 'conflict',
      isOffline: true,
    });
  }
}

function createOutput(scan: Scan, { ticketState, loggedScan }: ScanState): HandlerOutput<Contract> {
  const isListed = scan.holderId !== null && ticketState?.ticket.eventId === scan.eventId;
  const isNewCheckIn = loggedScan === undefined && scan.outcome === 'checked_in';
  return {
    result: CHECK_IN_RESULTS[scan.outcome],
    ...(scan.outcome !== 'checked_in' && { reason: scan.outcome }),
    ...(scan.checkedInAt !== null && { checkedInAt: scan.checkedInAt.toISOString() }),
    ...(scan.holderName !== null && { holderName: scan.holderName }),
    ...(scan.reference !== null && { reference: scan.reference }),
    ...(isListed && {
      guestRow: encodeGuest({ ...ticketState.guest, ...(isNewCheckIn && getCheckInState(scan)) }),
    }),
  };
}

/**
 * Commits with a precondition on the ticket instead of in a transaction. A transaction would lock the event
 * document, and so make the door wait for last-minute sales.
 */
export const checkInTicket: DeferredCallerHandler<Contract> = async (context, input) => {
  const request: ScanRequest = { ...input, qrToken: null, ...parseCredential(input) };
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const state = await readScanState(context, request);
    if (state.loggedScan !== undefined) {
      await replayScan(context, request, state.loggedScan);
      return createOutput(state.loggedScan, state);
    }
    try {
      return createOutput(await recordScan(context, request, state), state);
    } catch (error) {
      if (!(error instanceof Error && 'code' in error && WRITE_CONFLICT_CODES.has(error.code))) throw error;
    }
  }
  throw new HttpsError('aborted', `Ticket ${request.ticketId} changed during ${MAX_ATTEMPT_COUNT} attempts.`);
};
