import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { EventStatistics } from '@domain/dashboard/contracts';
import { countRemainingSeats } from '@domain/events/availability';
import { isFreeEvent, type ClubEvent } from '@domain/events/event';

export function StatisticTiles({
  event,
  statistics,
}: {
  event: ClubEvent;
  statistics: EventStatistics;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const figures = {
    tickets: `${formatNumber(event.confirmedSeatCount)} / ${formatNumber(event.capacity)}`,
    revenue: formatMoney(statistics.revenueMinor, event.currency),
    seatsLeft: formatNumber(countRemainingSeats(event)),
    checkedIn: formatNumber(statistics.checkedInCount),
    refunds: formatNumber(statistics.refundCount),
    waitlist: formatNumber(event.waitingCount),
  };
  const names: (keyof typeof figures)[] = isFreeEvent(event)
    ? ['tickets', 'seatsLeft', 'checkedIn', 'waitlist']
    : ['tickets', 'revenue', 'checkedIn', 'refunds'];
  return (
    <Row gap="none" isWrapping style={styles.grid}>
      {names.map((name) => (
        <View key={name} style={styles.cell}>
          <Card accessible testID={`statistic-${name}`} style={styles.tile}>
            <AppText variant="figure">{figures[name]}</AppText>
            <AppText variant="caption" color="textMuted">
              {t(`dashboard.statistics.${name}`)}
            </AppText>
          </Card>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', margin: -spacing.xs },
  // Two per row; a figure that needs more width takes a row of its own.
  cell: { flexGrow: 1, minWidth: '50%', padding: spacing.xs },
  tile: { flexGrow: 1, gap: spacing.none },
});
