import type { RefusalCodes } from '../callable';

export const checkInRefusals = {
  too_many_unsynced_scans: 'failed-precondition',
} as const satisfies RefusalCodes;
