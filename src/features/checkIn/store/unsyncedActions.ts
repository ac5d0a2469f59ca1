import { z } from 'zod';

import { RefusalError } from '@/lib/errors';
import { runInBackground } from '@/lib/logging';
import { defineDurableMemberValue } from '@/lib/storage/memberStorage';
import { useStoredValue } from '@/lib/storage/storedValue';
import {
  getActionTicketId,
  MAX_UNSYNCED_ACTION_COUNT,
  unsyncedActionSchema,
  type UnsyncedAction,
} from '@domain/checkIn/unsyncedAction';

/** The scans and undos that the server has not confirmed, oldest first. */
export const unsyncedActions = defineDurableMemberValue('doorActions', z.array(unsyncedActionSchema), []);

export function listTicketActions(eventId: string, ticketId: string): UnsyncedAction[] {
  return unsyncedActions
    .getValue()
    .filter((action) => action.eventId === eventId && getActionTicketId(action) === ticketId);
}

export function removeAction(action: UnsyncedAction): Promise<void> {
  return unsyncedActions.updateValue((actions) => actions.filter((storedAction) => storedAction !== action));
}

/** Resolves once `action` is on disk. If it rejects, the action has no effect. */
export async function storeAction(action: UnsyncedAction): Promise<void> {
  if (unsyncedActions.getValue().length >= MAX_UNSYNCED_ACTION_COUNT) {
    throw new RefusalError('too_many_unsynced_scans', { maximum: MAX_UNSYNCED_ACTION_COUNT });
  }
  try {
    await unsyncedActions.updateValue((actions) => [...actions, action]);
  } catch (error) {
    runInBackground('Rolling back a door action', removeAction(action));
    throw error;
  }
}

export function useUnsyncedCount(eventId: string): number {
  return useStoredValue(unsyncedActions).filter((action) => action.eventId === eventId).length;
}
