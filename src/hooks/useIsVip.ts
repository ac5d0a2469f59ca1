import { useMember } from '@/lib/session/sessionStore';
import { isVip } from '@domain/members/member';
import { addMilliseconds, MINUTE_MS } from '@domain/time/durations';

import { useCurrentTime } from './useCurrentTime';

/** Turns false up to a minute early, so that a VIP query never outlives the rule that allows it. */
export function useIsVip(): boolean {
  return isVip(useMember(), addMilliseconds(useCurrentTime(MINUTE_MS), MINUTE_MS));
}
