import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, layoutStyles } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { colors, spacing } from '@/constants/theme';
import { formatTicketReference } from '@domain/tickets/ticket';

import { formatGuestName, formatHostNote, joinDetails } from '../core/guestText';
import { getOutcomeTone, OUTCOME_ICONS, type OutcomeTone } from '../core/outcomeStyles';
import { useOutcomeFormatter } from '../core/useOutcomeFormatter';
import type { ScannerState } from '../core/useTicketScanner';
import type { Verdict } from '../services/checkInGuest';
import { GuestAvatar } from './GuestAvatar';

/** The text is already large, and the preview needs the remaining height. */
const MAX_FONT_SCALE = 1.3;
const NO_BREAK_SPACE = '\u00A0';

interface BannerProps extends PropsWithChildren {
  tone: OutcomeTone;
  title: string;
  detail: string;
  onDismiss: () => void;
}

function Banner({ tone, title, detail, onDismiss, children }: BannerProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`), [title, detail]);
  return (
    <Touchable
      testID="scan-verdict"
      accessibilityHint={t('checkIn.scanner.dismissHint')}
      onPress={onDismiss}
      style={[styles.panel, { backgroundColor: colors[tone] }]}
    >
      <Icon icon={OUTCOME_ICONS[tone]} size={48} color="onAccent" />
      <Column gap="none" isFilling>
        <AppText variant="verdict" color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
        <AppText color="onAccent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </AppText>
      </Column>
      {children}
    </Touchable>
  );
}

interface VerdictPanelProps {
  state: ScannerState;
  timeZone: string;
  onDismiss: () => void;
}

export function VerdictPanel({ state, timeZone, onDismiss }: VerdictPanelProps): ReactNode {
  const { t } = useTranslation();
  const formatOutcome = useOutcomeFormatter(timeZone);

  function formatDetail({ guest, outcome }: Verdict): string {
    if (guest === undefined) return t(`checkIn.outcomeHints.${outcome}`);
    return joinDetails(
      formatGuestName(t, guest.holderName, guest.hostName),
      guest.isVip && t('common.vip'),
      formatHostNote(t, guest.holderName, guest.hostName),
      guest.orderQuantity > 1 &&
        t('checkIn.scanner.orderPosition', { position: guest.orderPosition, quantity: guest.orderQuantity }),
      formatTicketReference(guest.reference).replace(' ', NO_BREAK_SPACE),
    );
  }

  if (state.status === 'failed') {
    return (
      <Banner
        tone="error"
        title={t('checkIn.scanner.failed')}
        detail={state.errorMessage}
        onDismiss={onDismiss}
      />
    );
  }
  if (state.status === 'decided') {
    const { guest, outcome, scanId } = state.verdict;
    return (
      <Banner
        key={scanId}
        tone={getOutcomeTone(outcome)}
        title={formatOutcome(state.verdict)}
        detail={formatDetail(state.verdict)}
        onDismiss={onDismiss}
      >
        {guest && <GuestAvatar guest={guest} size={52} />}
      </Banner>
    );
  }
  return (
    <View style={styles.panel}>
      {state.status === 'checking' ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon icon={ScanLine} size={22} />
      )}
      <AppText color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={layoutStyles.shrink}>
        {t(`checkIn.scanner.${state.status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 104,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
});
