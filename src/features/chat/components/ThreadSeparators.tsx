import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Layout';
import { colors, radii, spacing } from '@/constants/theme';

import { useDayFormatter } from '../core/useDayFormatter';

export function DaySeparator({ date }: { date: Date }): ReactNode {
  const formatDay = useDayFormatter();
  return (
    <Row style={styles.separator}>
      <View style={styles.pill}>
        <AppText role="heading" aria-level={2} variant="small" color="textSecondary">
          {formatDay(date, 'separator')}
        </AppText>
      </View>
    </Row>
  );
}

export function UnreadSeparator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.separator}>
      <View style={styles.rule} />
      <AppText variant="caption" color="textMuted">
        {t('chat.thread.newMessages')}
      </AppText>
      <View style={styles.rule} />
    </Row>
  );
}

const styles = StyleSheet.create({
  separator: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
});
