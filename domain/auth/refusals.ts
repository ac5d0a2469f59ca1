import type { RefusalCodes } from '../callable';

export const authRefusals = {
  wrong_credentials: 'unauthenticated',
  recent_sign_in_required: 'failed-precondition',
} as const satisfies RefusalCodes;
