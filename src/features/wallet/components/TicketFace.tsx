import CircleCheck from 'lucide-react-native/icons/circle-check';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { colors, radii, spacing, tones } from '@/constants/theme';
import type { WalletItem } from '@/features/tickets';
import { useFormatters } from '@/hooks/useFormatters';
import { buildQrText } from '@domain/tickets/qrText';

import { getTicketOutcome, OUTCOME_TONES } from '../core/ticketOutcome';

/** A ticket's text needs at least a version 3 symbol, so this is four modules or more. */
const QUIET_ZONE_RATIO = 4 / 29;

export function TicketQrCode({
  item: { ticket, event },
  size,
}: {
  item: WalletItem;
  size: number;
}): ReactNode {
  const { t } = useTranslation();
  const symbolSize = size - 2 * spacing.xs;
  return (
    <View
      accessible
      role="img"
      aria-label={t('wallet.qrLabel', { title: event.title })}
      testID="ticket-qr"
      style={styles.qrPlate}
    >
      <QRCode
        value={buildQrText(ticket)}
        size={symbolSize}
        quietZone={symbolSize * QUIET_ZONE_RATIO}
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
}

export function TicketStamp({ item, now }: { item: WalletItem; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { checkedInAt } = item.ticket;
  const outcome = getTicketOutcome(item, now);
  const color = tones[OUTCOME_TONES[outcome]].text;
  return (
    <View aria-live="polite" style={[styles.stamp, { borderColor: colors[color] }]}>
      <Icon icon={color === 'success' ? CircleCheck : TicketX} size={44} color={color} />
      <AppText variant="title" color={color} isCentered>
        {t(`wallet.outcomes.${outcome}`)}
      </AppText>
      {checkedInAt && (
        <AppText variant="bodyStrong" color={color}>
          {formatDate(checkedInAt, 'time', item.event.timeZone)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  qrPlate: { padding: spacing.xs, borderRadius: radii.control, backgroundColor: colors.white },
  stamp: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.ticket,
    borderWidth: 3,
    transform: [{ rotate: '-6deg' }],
  },
});
