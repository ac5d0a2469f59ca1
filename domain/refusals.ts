import type { RefusalCodes } from './callable';
import { authRefusals } from './auth/refusals';
import { chatRefusals } from './chat/refusals';
import { checkInRefusals } from './checkIn/refusals';
import { directoryRefusals } from './directory/refusals';
import { eventsRefusals } from './events/refusals';
import { jobsRefusals } from './jobs/refusals';
import { mediaRefusals } from './media/refusals';
import { membershipRefusals } from './membership/refusals';
import { moderationRefusals } from './moderation/refusals';
import { rafflesRefusals } from './raffles/refusals';
import { ticketingRefusals } from './ticketing/refusals';
import { vipRefusals } from './vip/refusals';

const commonRefusals = {
  invalid_input: 'invalid-argument',
  invalid_time_zone: 'invalid-argument',
  invalid_date_time: 'invalid-argument',
  skipped_local_time: 'invalid-argument',
  sign_in_required: 'unauthenticated',
  not_a_member: 'permission-denied',
  member_not_active: 'permission-denied',
  admin_required: 'permission-denied',
  owner_required: 'permission-denied',
  vip_required: 'permission-denied',
  member_not_found: 'not-found',
  rate_limited: 'resource-exhausted',
} as const satisfies RefusalCodes;

export const REFUSAL_CODES = {
  ...commonRefusals,
  ...authRefusals,
  ...chatRefusals,
  ...checkInRefusals,
  ...directoryRefusals,
  ...eventsRefusals,
  ...jobsRefusals,
  ...mediaRefusals,
  ...membershipRefusals,
  ...moderationRefusals,
  ...rafflesRefusals,
  ...ticketingRefusals,
  ...vipRefusals,
};

export type RefusalReason = keyof typeof REFUSAL_CODES;
export type RefusalValues = Record<string, string | number>;

export function isRefusalReason(value: unknown): value is RefusalReason {
  return typeof value === 'string' && Object.hasOwn(REFUSAL_CODES, value);
}

/** The reason that `createIssue` attached to a zod issue. */
export function getIssueReason(issue: {
  code?: string;
  params?: { reason?: unknown };
}): RefusalReason | null {
  const reason = issue.params?.reason;
  return isRefusalReason(reason) ? reason : null;
}
