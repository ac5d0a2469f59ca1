import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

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
    <CoverArt seed={seed} fade="background" style={[cardStyles.frame, styles.cover]}>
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
    </CoverArt>
  );
}

const styles = StyleSheet.create({ cover: { padding: spacing.lg, paddingTop: 116 } });
