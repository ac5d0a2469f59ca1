import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/AppText';
import { Column, layoutStyles, Row } from '@/components/Layout';
import { colors, gradients, radii, spacing } from '@/constants/theme';

import type { TicketText } from '../core/ticketText';

const MAX_QR_SIZE = 256;
const NOTCH_SIZE = 22;
/** A ticket's text needs at least a version 3 symbol, so this is four modules or more. */
const QUIET_ZONE_RATIO = 4 / 29;

interface TicketLayoutProps {
  text: TicketText;
  badges?: ReactNode;
  /** Replaces the QR code. */
  stamp?: ReactNode;
  qrTestId: string;
}

export function TicketLayout({ text, badges, stamp, qrTestId }: TicketLayoutProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const plateSize = Math.round(Math.min(MAX_QR_SIZE, width * 0.68, height * 0.33));
  const symbolSize = plateSize - 2 * spacing.xs;
  return (
    <View style={styles.card}>
      <LinearGradient
        colors={gradients.ticket}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[StyleSheet.absoluteFill, styles.background]}
      />
      <Column gap="xs" style={styles.header}>
        <Row>
          <AppText variant="overline" color="accent" style={layoutStyles.fill}>
            {text.schedule}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {text.position}
          </AppText>
        </Row>
        <AppText variant="heading" numberOfLines={2}>
          {text.title}
        </AppText>
        {badges}
      </Column>
      <Row gap="none" style={styles.perforation}>
        <View style={styles.notch} />
        <View style={styles.dashClip}>
          <View style={styles.dashes} />
        </View>
        <View style={styles.notch} />
      </Row>
      <View style={[layoutStyles.centered, { minHeight: plateSize }]}>
        {stamp ?? (
          <View accessible role="img" aria-label={text.qrLabel} testID={qrTestId} style={styles.qrPlate}>
            <QRCode
              value={text.qrText}
              size={symbolSize}
              quietZone={symbolSize * QUIET_ZONE_RATIO}
              color={colors.black}
              backgroundColor={colors.white}
            />
          </View>
        )}
      </View>
      <Row style={styles.footer}>
        <View style={layoutStyles.fill}>
          <AppText variant="caption" color="textMuted">
            {text.holderLabel}
          </AppText>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {text.holderName}
          </AppText>
        </View>
        <View style={styles.reference}>
          <AppText variant="caption" color="textMuted">
            {text.referenceLabel}
          </AppText>
          <AppText variant="bodyStrong" style={styles.referenceText}>
            {text.reference}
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
  qrPlate: { padding: spacing.xs, borderRadius: radii.control, backgroundColor: colors.white },
  footer: { padding: spacing.lg + 2, paddingTop: spacing.md },
  reference: { alignItems: 'flex-end' },
  referenceText: { letterSpacing: 1 },
});
