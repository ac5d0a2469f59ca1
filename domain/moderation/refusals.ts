import type { RefusalCodes } from '../callable';

export const moderationRefusals = {
  self_block: 'invalid-argument',
  self_report: 'invalid-argument',
  self_resolution: 'permission-denied',
  block_limit_reached: 'failed-precondition',
  report_target_not_found: 'not-found',
  report_not_found: 'not-found',
  report_already_resolved: 'failed-precondition',
} as const satisfies RefusalCodes;
