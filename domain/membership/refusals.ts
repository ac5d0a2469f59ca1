import type { RefusalCodes } from '../callable';

export const membershipRefusals = {
  last_admin: 'failed-precondition',
  admin_must_be_active: 'failed-precondition',
} as const satisfies RefusalCodes;
