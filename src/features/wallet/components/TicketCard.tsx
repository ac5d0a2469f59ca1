import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Column, layoutStyles, Row } from '@/components/Layout';
import { colors, gradients, radii, spacing } from '@/constants/theme';
import { useEventText } from '@/features/events';
import type { WalletItem } from '@/features/tickets';
import { useFormatters } from '@/hooks/useFormatters';
import { formatTicketReference } from '@domain/tickets/ticket';
import { convertToLocalDateTime, countCalendarDays } from '@domain/time/timeZones';

import { TicketQrCode, TicketStamp } from './TicketFace';

const MAX_QR_SIZE = 256;
const NOTCH_SIZE = 22;
const EVENING_START = '17:00';

interface TicketCardProps {
  item: WalletItem;
  now: Date;
  /** Otherwise a stamp says what became of the ticket. */
  showsQrCode: boolean;
}

function TicketHeader({ item: { ticket, event }, now }: Omit<TicketCardProps, 'showsQrCode'>): ReactNode {
  const { t } = useTranslation();
  const { formatUpperCase } = useFormatters();
  const { startTime, startDateTime } = useEventText(event);
  const dayCount = countCalendarDays(now, event.startsAt, event.timeZone);
  const sameDayName =
    convertToLocalDateTime(event.startsAt, event.timeZone).time >= EVENING_START ? 'tonight' : 'today';
  const dayName = ([sameDayName, 'tomorrow'] as const)[dayCount];
  const changes = (['timeChangedAt', 'venueChangedAt'] as const).filter(
    (field) => Number(event[field]) > Number(ticket.issuedAt),
  );
  return (
    <Column gap="xs" style={styles.header}>
      <Row>
        <AppText variant="overline" color="accent" style={layoutStyles.fill}>
          {formatUpperCase(dayName ? `${t(`wallet.days.${dayName}`)} · ${startTime}` : startDateTime)}
        </AppText>
        {ticket.orderQuantity > 1 && (
          <AppText variant="caption" color="textSecondary">
            {t('wallet.position', { position: ticket.orderPosition, total: ticket.orderQuantity })}
          </AppText>
        )}
      </Row>
      <AppText variant="heading" numberOfLines={2}>
        {event.title}
      </AppText>
      {changes.length > 0 && (
        <Row isWrapping>
          {changes.map((field) => (
            <Badge
              key={field}
              tone="warning"
              label={t(`wallet.changes.${field}`, { venue: event.venueName })}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

export function TicketCard({ item, now, showsQrCode }: TicketCardProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const qrSize = Math.round(Math.min(MAX_QR_SIZE, width * 0.68, height * 0.33));
  const { holderName, reference } = item.ticket;
  return (
    <View style={styles.card}>
      <LinearGradient
        colors={gradients.ticket}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[StyleSheet.absoluteFill, styles.background]}
      />
      <TicketHeader item={item} now={now} />
      <Row gap="none" style={styles.perforation}>
        <View style={styles.notch} />
        <View style={styles.dashClip}>
          <View style={styles.dashes} />
        </View>
        <View style={styles.notch} />
      </Row>
      <View style={[layoutStyles.centered, { minHeight: qrSize }]}>
        {showsQrCode ? <TicketQrCode item={item} size={qrSize} /> : <TicketStamp item={item} now={now} />}
      </View>
      <Row style={styles.footer}>
        <View style={layoutStyles.fill}>
          <AppText variant="caption" color="textMuted">
            {t('wallet.holder')}
          </AppText>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {holderName || t('wallet.unnamedGuest')}
          </AppText>
        </View>
        <View style={styles.reference}>
          <AppText variant="caption" color="textMuted">
            {t('wallet.reference')}
          </AppText>
          <AppText variant="bodyStrong" style={styles.referenceText}>
            {formatTicketReference(reference)}
          </AppText>
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.xl, overflow: 'hidden' },
  background: { borderRadius: radii.ticket, borderWidth: 1, borderColor: colors.accent },
  header: { padding: spacing.lg + 2, paddingBottom: 0 },
  perforation: { marginHorizontal: -NOTCH_SIZE / 2, marginBottom: spacing.sm },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  // iOS draws a dashed border only on all four sides, so three of them are clipped.
  dashClip: { flex: 1, height: 1, overflow: 'hidden' },
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accentBorder },
  footer: { padding: spacing.lg + 2, paddingTop: spacing.md },
  reference: { alignItems: 'flex-end' },
  referenceText: { letterSpacing: 1 },
});
