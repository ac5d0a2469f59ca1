import { callFunction } from '@/lib/backend/callFunction';
import { isOffline } from '@/lib/connection';
import { isAuthenticated } from '@/lib/session/sessionStore';
import type { CallableRequest, CallableResponse } from '@domain/callable';
import { checkInTicketContract } from '@domain/checkIn/contracts';
import type { TicketCredential } from '@domain/checkIn/scanOutcome';
import type { UnsyncedScan } from '@domain/checkIn/unsyncedAction';
import { buildQrText } from '@domain/tickets/qrText';

/** A failed request is sent again from the stored actions, so it needs no retries of its own. */
export const DOOR_CALL_OPTIONS = { timeoutMs: 15_000, maxAttemptCount: 1 };

export type NewScan = Pick<UnsyncedScan, 'eventId' | 'scanId' | 'credential'>;
type ScanRequest = CallableRequest<typeof checkInTicketContract>;
export type ScanResponse = CallableResponse<typeof checkInTicketContract>;

export function canReachServer(): boolean {
  return isAuthenticated() && !isOffline();
}

function encodeCredential(credential: TicketCredential | null): Pick<ScanRequest, 'qrText' | 'ticketId'> {
  if (credential === null) return { qrText: '' };
  const { ticketId, qrToken } = credential;
  return qrToken === null ? { ticketId } : { qrText: buildQrText({ id: ticketId, qrToken }) };
}

export function sendScan(
  { eventId, scanId, credential }: NewScan,
  offlineFields?: Pick<ScanRequest, 'scannedOfflineAt' | 'offlineRefusal'>,
): Promise<ScanResponse> {
  return callFunction(
    checkInTicketContract,
    { eventId, scanId, ...encodeCredential(credential), ...offlineFields },
    DOOR_CALL_OPTIONS,
  );
}
