import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { CoverArt } from '@/components/CoverArt';
import { Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { spacing } from '@/constants/theme';
import type { Raffle } from '@domain/raffles/raffle';

export const RAFFLE_COVER_HEIGHT = 192;

/** The title on its cover art, below the badges in `children`, and then the prize. */
export function RaffleCover({
  raffle,
  children,
}: PropsWithChildren<{ raffle: Pick<Raffle, 'id' | 'title' | 'prize'> }>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <CoverArt seed={raffle.id} fade="scrim" style={[cardStyles.frame, styles.cover]}>
        <Row isWrapping>{children}</Row>
        <AppText role="heading" aria-level={2} variant="title">
          {raffle.title}
        </AppText>
      </CoverArt>
      <Section title={t('raffles.prize')}>
        <AppText color="textSecondary" selectable>
          {raffle.prize}
        </AppText>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: RAFFLE_COVER_HEIGHT, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.lg },
});
