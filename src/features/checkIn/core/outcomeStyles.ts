import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ScanOutcome } from '@domain/checkIn/scanOutcome';

export const OUTCOME_ICONS = { success: CircleCheck, warning: TriangleAlert, error: CircleX };
export type OutcomeTone = keyof typeof OUTCOME_ICONS;

/** A warning marks a ticket that may well be genuine. */
export function getOutcomeTone(outcome: ScanOutcome): OutcomeTone {
  if (outcome === 'checked_in') return 'success';
  return outcome === 'already_checked_in' || outcome === 'not_listed' ? 'warning' : 'error';
}
