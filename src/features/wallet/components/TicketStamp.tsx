import CircleCheck from 'lucide-react-native/icons/circle-check';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { colors, radii, spacing, tones } from '@/constants/theme';
import type { WalletItem } from '@/features/tickets';
import { useFormatters } from '@/hooks/useFormatters';

import { getTicketOutcome, OUTCOME_TONES } from '../core/ticketOutcome';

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
  stamp: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.ticket,
    borderWidth: 3,
    transform: [{ rotate: '-6deg' }],
  },
});
