import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { CoverArt } from '@/components/CoverArt';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { openScreen } from '@/lib/routes/navigation';
import type { RaffleEntry } from '@domain/raffles/raffleEntry';

import { EntryBadge } from './EntryBadge';

export function EntryCard({ entry }: { entry: RaffleEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Touchable
      onPress={() => openScreen('RaffleDetail', { raffleId: entry.raffleId })}
      style={[cardStyles.frame, entry.result === 'won' && cardStyles.highlighted, styles.card]}
    >
      <CoverArt seed={entry.raffleId} style={styles.thumbnail} />
      <Column gap="xs" isFilling>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {entry.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {`${formatDate(entry.createdAt, 'dateWithYear')} · ${t('raffles.entryCount', { count: entry.entryNumber })}`}
        </AppText>
        <Row>
          <EntryBadge entry={entry} />
        </Row>
      </Column>
      <Icon icon={ChevronRight} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: 44, alignSelf: 'stretch', borderRadius: radii.control },
});
