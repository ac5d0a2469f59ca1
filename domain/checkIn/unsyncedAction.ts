import { z } from 'zod';

import { instantSchema } from '../fields';
import { isTicketConfirmed } from '../tickets/ticket';
import type { Guest } from './guest';
import { credentialSchema, scanOutcomeSchema } from './scanOutcome';

/** About 1.3 MB of JSON; Android cannot read a storage entry above 2 MB. */
export const MAX_UNSYNCED_ACTION_COUNT = 5000;

const unsyncedScanSchema = z.object({
  type: z.literal('scan'),
  eventId: z.string(),
  scanId: z.string(),
  /** `null` for a code that is not a ticket's, whose text is neither stored nor sent. */
  credential: credentialSchema.nullable(),
  scannedAt: instantSchema,
  /** The verdict that the device showed. */
  outcome: scanOutcomeSchema,
});
export type UnsyncedScan = z.infer<typeof unsyncedScanSchema>;

const unsyncedUndoSchema = z.object({
  type: z.literal('undo'),
  eventId: z.string(),
  ticketId: z.string(),
  scanId: z.string().nullable(),
});
export type UnsyncedUndo = z.infer<typeof unsyncedUndoSchema>;

export const unsyncedActionSchema = z.discriminatedUnion('type', [unsyncedScanSchema, unsyncedUndoSchema]);
export type UnsyncedAction = z.infer<typeof unsyncedActionSchema>;

export type CheckInState = Pick<Guest, 'status' | 'checkedInAt' | 'checkInScanId'>;
export const NOT_CHECKED_IN: CheckInState = { status: 'valid', checkedInAt: null, checkInScanId: null };

export function getActionTicketId(action: UnsyncedAction): string | null {
  return action.type === 'undo' ? action.ticketId : (action.credential?.ticketId ?? null);
}

/** The state that the server will reach when it receives `action`. Precondition: both are of one ticket. */
export function applyAction<State extends CheckInState>(state: State, action: UnsyncedAction): State {
  if (!isTicketConfirmed(state)) return state;
  if (action.type === 'undo')
    return state.checkInScanId === action.scanId ? { ...state, ...NOT_CHECKED_IN } : state;
  return action.outcome === 'checked_in' && state.status === 'valid'
    ? { ...state, status: 'checked_in', checkedInAt: action.scannedAt, checkInScanId: action.scanId }
    : state;
}
