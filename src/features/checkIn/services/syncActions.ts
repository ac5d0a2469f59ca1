import { t } from 'i18next';
import { create } from 'zustand';

import { callFunction } from '@/lib/backend/callFunction';
import { isRefusal } from '@/lib/errors';
import { logError } from '@/lib/logging';
import { showToast } from '@/lib/overlays/toast';
import { getMember } from '@/lib/session/sessionStore';
import { undoCheckInContract } from '@domain/checkIn/contracts';
import { decodeGuest, encodeGuest } from '@domain/checkIn/guestRow';
import {
  applyAction,
  getActionTicketId,
  type UnsyncedAction,
  type UnsyncedScan,
  type UnsyncedUndo,
} from '@domain/checkIn/unsyncedAction';

import { findGuestRow, updateGuestRow } from '../store/guestListStore';
import { removeAction, unsyncedActions } from '../store/unsyncedActions';
import { canReachServer, DOOR_CALL_OPTIONS, sendScan } from './sendScan';

const syncState = create(() => ({ isRunning: false }));

async function replayUndo(undo: UnsyncedUndo): Promise<void> {
  const { eventId, ticketId, scanId } = undo;
  await callFunction(undoCheckInContract, { ticketId, scanId }, DOOR_CALL_OPTIONS);
  const row = findGuestRow(eventId, ticketId);
  if (row !== undefined) await updateGuestRow(eventId, encodeGuest(applyAction(decodeGuest(row), undo)));
}

async function replayScan(scan: UnsyncedScan): Promise<void> {
  const { eventId, scanId, credential, outcome } = scan;
  const { result, guestRow } = await sendScan(scan, {
    scannedOfflineAt: scan.scannedAt.toISOString(),
    offlineRefusal: outcome === 'checked_in' ? null : outcome,
  });
  if (guestRow !== undefined) await updateGuestRow(eventId, guestRow);
  if (outcome === 'checked_in' && result !== 'checked_in') showToast(t('checkIn.sync.conflict'), 'error');
  // The first request reached the server after the device had timed out and refused her.
  if (outcome !== 'checked_in' && result === 'checked_in' && credential !== null) {
    await replayUndo({ type: 'undo', eventId, ticketId: credential.ticketId, scanId });
  }
}

async function replayAction(action: UnsyncedAction): Promise<void> {
  try {
    await (action.type === 'scan' ? replayScan(action) : replayUndo(action));
  } catch (error) {
    // Any other refusal, such as a lost admin role, can end, so its action stays stored.
    if (!isRefusal(error, 'event_not_found')) throw error;
    logError(`Syncing scan ${action.scanId} of a deleted event`, error);
  }
}

/** Sends the stored actions in order. A failure postpones the actions of that ticket, but of no other. */
export async function syncActions(memberId: string): Promise<void> {
  if (syncState.getState().isRunning) return;
  syncState.setState({ isRunning: true });
  const failedTicketIds = new Set<string | null>();
  const isSignedIn = (): boolean => getMember()?.id === memberId;
  while (isSignedIn() && canReachServer()) {
    const action = unsyncedActions
      .getValue()
      .find((stored) => !failedTicketIds.has(getActionTicketId(stored)));
    if (action === undefined) break;
    try {
      await replayAction(action);
      if (isSignedIn()) await removeAction(action);
    } catch (error) {
      logError(`Syncing scan ${action.scanId}`, error);
      failedTicketIds.add(getActionTicketId(action));
    }
  }
  syncState.setState({ isRunning: false });
}
