import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { cardStyles } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Column, layoutStyles, Row } from '@/components/Layout';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useProfile } from '@/hooks/useProfile';
import type { Scan } from '@domain/checkIn/scan';
import type { ClubEvent } from '@domain/events/event';
import { formatTicketReference } from '@domain/tickets/ticket';
import { countCalendarDays } from '@domain/time/timeZones';

import { formatGuestName, joinDetails } from '../core/guestText';
import { getOutcomeTone, OUTCOME_ICONS } from '../core/outcomeStyles';
import { useOutcomeFormatter } from '../core/useOutcomeFormatter';

export function ScanLogRow({ event, scan }: { event: ClubEvent; scan: Scan }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { startsAt, timeZone } = event;
  const formatOutcome = useOutcomeFormatter(timeZone);
  const actor = useProfile(scan.actorId);
  const isUndone = scan.category === 'undone';
  const tone = getOutcomeTone(scan.outcome);
  const ticketText = joinDetails(
    scan.holderName !== null && formatGuestName(t, scan.holderName, scan.hostName),
    scan.reference !== null && formatTicketReference(scan.reference),
  );

  return (
    <Row testID="scan-row" gap="md" style={[cardStyles.frame, styles.row]}>
      <IconTile icon={isUndone ? Undo2 : OUTCOME_ICONS[tone]} tone={isUndone ? 'neutral' : tone} />
      <Column gap="none" isFilling>
        <Row style={styles.titleLine}>
          <AppText variant="bodyStrong" style={layoutStyles.fill}>
            {isUndone ? t('checkIn.undo.done') : formatOutcome(scan)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatDate(scan.scannedAt, 'time', timeZone)}
          </AppText>
        </Row>
        {ticketText !== '' && (
          <AppText variant="caption" color="textSecondary">
            {ticketText}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {joinDetails(
            actor !== undefined &&
              t(scan.isManual ? 'checkIn.log.enteredBy' : 'checkIn.log.scannedBy', {
                name: actor?.firstName ?? t('common.formerMember'),
              }),
            scan.isOffline && t('checkIn.log.offline'),
            countCalendarDays(startsAt, scan.scannedAt, timeZone) !== 0 &&
              formatDate(scan.scannedAt, 'dayMonth', timeZone),
          )}
        </AppText>
        {scan.category === 'conflict' && (
          <Row style={styles.badgeLine}>
            <Badge label={t('checkIn.log.conflict')} tone="error" />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', padding: spacing.md },
  titleLine: { alignItems: 'baseline' },
  badgeLine: { marginTop: spacing.sm },
});
