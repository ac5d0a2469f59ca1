import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { colors } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { ArrivalBucket } from '@domain/dashboard/contracts';
import { DAY_MS } from '@domain/time/durations';

const CHART_HEIGHT = 92;

export function ArrivalsChart({
  buckets,
  timeZone,
}: {
  buckets: ArrivalBucket[];
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const peakCount = Math.max(1, ...buckets.map(({ arrivalCount }) => arrivalCount));
  const peakBucket = buckets.find(({ arrivalCount }) => arrivalCount === peakCount);
  const ticks = [buckets[0]?.start, buckets[buckets.length / 2]?.start, buckets.at(-1)?.end].filter(
    (tick) => tick !== undefined,
  );
  const spansDays = Number(ticks.at(-1)) - Number(ticks[0]) > DAY_MS;
  const formatTick = (instant: Date): string =>
    formatDate(instant, spansDays ? 'dayMonth' : 'time', timeZone);
  const description = buckets
    .filter(({ arrivalCount }) => arrivalCount > 0)
    .map(({ start, arrivalCount }) => `${formatTick(start)}: ${arrivalCount}`)
    .join(', ');

  return (
    <Card>
      <Row isWrapping style={styles.spread}>
        <AppText role="heading" aria-level={2} variant="bodyStrong">
          {t('dashboard.arrivals.title')}
        </AppText>
        {peakBucket && (
          <AppText variant="caption" color="textMuted">
            {t('dashboard.arrivals.peak', { arrivalCount: peakCount, time: formatTick(peakBucket.start) })}
          </AppText>
        )}
      </Row>
      {peakBucket === undefined ? (
        <AppText color="textMuted">{t('dashboard.arrivals.empty')}</AppText>
      ) : (
        <Column accessible role="img" aria-label={description} gap="xs">
          <Row gap="xs" style={styles.bars}>
            {buckets.map(({ start, arrivalCount }) => (
              <View
                key={start.getTime()}
                style={[
                  styles.bar,
                  { height: (CHART_HEIGHT * arrivalCount) / peakCount },
                  arrivalCount === 0 && styles.emptyBar,
                ]}
              />
            ))}
          </Row>
          <Row style={styles.spread}>
            {ticks.map((tick) => (
              <AppText key={tick.getTime()} variant="caption" color="textMuted">
                {formatTick(tick)}
              </AppText>
            ))}
          </Row>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: { justifyContent: 'space-between' },
  bars: { height: CHART_HEIGHT, alignItems: 'flex-end' },
  bar: {
    flex: 1,
    minHeight: 2,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.accent,
  },
  emptyBar: { backgroundColor: colors.border },
});
