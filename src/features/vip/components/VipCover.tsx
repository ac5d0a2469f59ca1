import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { VipBadge } from '@/components/Badge';
import { cardStyles } from '@/components/Card';
import { CoverArt } from '@/components/CoverArt';
import { Column, Row } from '@/components/Layout';
import { spacing } from '@/constants/theme';

export function VipCover({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <CoverArt
      seed="vip"
      isBranded
      fade="scrim"
      style={[cardStyles.frame, cardStyles.highlighted, styles.cover]}
    >
      <Row>
        <VipBadge />
      </Row>
      <Column gap="xs">
        <AppText role="heading" aria-level={2} variant="title">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </Column>
    </CoverArt>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 184, justifyContent: 'space-between', gap: spacing.xl, padding: spacing.lg },
});
