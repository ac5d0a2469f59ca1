import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { VipBadge } from '@/components/Badge';
import { cardStyles } from '@/components/Card';
import { CoverArt } from '@/components/CoverArt';
import { Column, Row } from '@/components/Layout';
import { colors, spacing } from '@/constants/theme';

export function VipCover({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={[cardStyles.frame, cardStyles.highlighted, styles.card]}>
      <CoverArt seed="vip" isBranded fade="background" style={styles.cover}>
        <Row>
          <VipBadge />
        </Row>
      </CoverArt>
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" aria-level={2} variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.background },
  cover: { height: 164, padding: spacing.lg },
  text: { marginTop: -spacing.xl, padding: spacing.lg, paddingTop: 0 },
});
