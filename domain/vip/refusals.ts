import type { RefusalCodes } from '../callable';

export const vipRefusals = {
  billing_unavailable: 'failed-precondition',
  invalid_receipt: 'invalid-argument',
  receipt_in_use: 'already-exists',
} as const satisfies RefusalCodes;
