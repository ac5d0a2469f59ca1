import type { RefusalCodes } from '../callable';

export const directoryRefusals = {
  invalid_website: 'invalid-argument',
  invalid_contact_email: 'invalid-argument',
  business_not_found: 'not-found',
  business_exists: 'already-exists',
  business_changed: 'failed-precondition',
  business_owner_inactive: 'failed-precondition',
} as const satisfies RefusalCodes;
