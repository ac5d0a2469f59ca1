import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { cardStyles } from './Card';
import { CoverArt } from './CoverArt';
import { Column, Row } from './Layout';

interface CoverCardProps {
  seed: string;
  title: string;
  subtitle: string;
  leading?: ReactNode;
}

/** The heading of a detail screen, on cover art drawn from `seed`. */
export function CoverCard({ seed, title, subtitle, leading }: CoverCardProps): ReactNode {
  return (
    <View style={[cardStyles.frame, styles.card]}>
      <CoverArt seed={seed} fade="background" style={styles.art} />
      <Row gap="md">
        {leading}
        <Column gap="xs" isFilling>
          <AppText role="heading" aria-level={2} variant="title">
            {title}
          </AppText>
          <AppText variant="bodyStrong" color="accentPale">
            {subtitle}
          </AppText>
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingTop: 116, backgroundColor: colors.background },
  // A fixed height keeps the blossoms from growing behind a long title.
  art: { position: 'absolute', top: 0, left: 0, right: 0, height: 190 },
});
