import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { ScanOutcome } from '@domain/checkIn/scanOutcome';

type OutcomeFormatter = (scan: { outcome: ScanOutcome; checkedInAt?: Date | null }) => string;

export function useOutcomeFormatter(timeZone: string): OutcomeFormatter {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return ({ outcome, checkedInAt }) =>
    outcome === 'already_checked_in' && checkedInAt
      ? t('checkIn.alreadyCheckedInAt', { time: formatDate(checkedInAt, 'time', timeZone) })
      : t(`checkIn.outcomes.${outcome}`);
}
