import type { RefusalCodes } from '../callable';

export const jobsRefusals = {
  invalid_apply_contact: 'invalid-argument',
  job_location_required: 'invalid-argument',
  job_not_found: 'not-found',
  job_removed: 'failed-precondition',
} as const satisfies RefusalCodes;
