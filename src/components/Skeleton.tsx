import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, radii, spacing } from '@/constants/theme';

import { cardStyles } from './Card';
import { Column } from './Layout';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export interface SkeletonProps {
  cardCount?: number;
  coverHeight?: number;
}

export function Skeleton({ cardCount = 4, coverHeight = 0 }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, !isMotionReduced && PULSE_ANIMATION]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} style={cardStyles.frame}>
          <View style={[styles.cover, { height: coverHeight }]} />
          <Column gap="sm" style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </Column>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  cover: { backgroundColor: colors.surfaceRaised },
  lines: { padding: spacing.lg },
  line: { width: '70%', height: 14, borderRadius: radii.pill, backgroundColor: colors.border },
  shortLine: { width: '45%', height: 10 },
});
