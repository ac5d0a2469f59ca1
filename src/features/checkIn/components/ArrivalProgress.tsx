import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layoutStyles, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { sizes, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { isTicketConfirmed } from '@domain/tickets/ticket';

import { useGuests } from '../core/useGuests';

/** `children` sit beside the figures. */
export function ArrivalProgress({ eventId, children }: PropsWithChildren<{ eventId: string }>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const guests = useGuests(eventId);
  const { arrivedCount, totalCount } = useMemo(
    () => ({
      arrivedCount: guests.filter(({ status }) => status === 'checked_in').length,
      totalCount: guests.filter(isTicketConfirmed).length,
    }),
    [guests],
  );
  return (
    <View style={styles.container}>
      <Row style={styles.figures}>
        <AppText color="textMuted" style={layoutStyles.fill}>
          <AppText variant="figure">{formatNumber(arrivedCount)}</AppText>{' '}
          {t('checkIn.scanner.arrivedOfTotal', { totalCount })}
        </AppText>
        {children}
      </Row>
      <ProgressBar label={t('dashboard.arrivals.title')} value={arrivedCount} maximum={totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.sm },
  figures: { minHeight: sizes.touchTarget },
});
