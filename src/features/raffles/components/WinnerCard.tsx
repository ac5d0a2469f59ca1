import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { CoverArt } from '@/components/CoverArt';
import { IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { SectionLabel } from '@/components/Section';
import { colors, radii, spacing } from '@/constants/theme';
import { useMember } from '@/lib/session/sessionStore';
import type { RaffleEntry } from '@domain/raffles/raffleEntry';

export function WinnerCard({ entry }: { entry: RaffleEntry }): ReactNode {
  const { t } = useTranslation();
  const { firstName } = useMember();
  return (
    <View style={[cardStyles.frame, cardStyles.highlighted, styles.card]}>
      <CoverArt seed={entry.raffleId} isBranded fade="background" style={styles.cover}>
        <IconTile icon={Trophy} tone="gold" size={64} />
      </CoverArt>
      <Column gap="sm" style={styles.content}>
        <SectionLabel title={t('raffles.winner.congratulations')} />
        <AppText role="heading" aria-level={2} variant="display" color="accentSelected" isCentered>
          {t('raffles.winner.title', { name: firstName })}
        </AppText>
        <View style={styles.divider} />
        <AppText variant="title" isCentered>
          {entry.title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {entry.prize}
        </AppText>
        <Row gap="xs" style={styles.wordmark}>
          <Logo size={26} />
          <AppText variant="heading" color="accent">
            {t('common.appName')}
          </AppText>
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.ticket, backgroundColor: colors.background },
  cover: { height: 190, alignItems: 'center', justifyContent: 'flex-end' },
  content: { alignItems: 'center', padding: spacing.xl },
  divider: { width: 56, height: 1, marginVertical: spacing.md, backgroundColor: colors.accent },
  wordmark: { marginTop: spacing.lg },
});
