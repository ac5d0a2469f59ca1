import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { layoutStyles, Row } from './Layout';

const MAX_DISPLAYED_COUNT = 99;
const COUNT_COLORS = { error: colors.error, gold: colors.accent, neutral: colors.textMuted };

/** In a column, wrap it in a `Row` so that it keeps its own width. */
export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}): ReactNode {
  const { text, surface } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[surface] }]}>
      {icon && <Icon icon={icon} size={13} color={text} />}
      <AppText variant="smallStrong" color={text} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Row>
  );
}

export function VipBadge(): ReactNode {
  const { t } = useTranslation();
  // The wrapper keeps its width beside a long name.
  return (
    <View>
      <Badge label={t('common.vip')} tone="gold" icon={Crown} />
    </View>
  );
}

interface CountBadgeProps {
  count: number;
  maxCount?: number;
  tone?: keyof typeof COUNT_COLORS;
}

/** Renders nothing for zero. */
export function CountBadge({
  count,
  maxCount = MAX_DISPLAYED_COUNT,
  tone = 'error',
}: CountBadgeProps): ReactNode {
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: COUNT_COLORS[tone] }]}>
      <AppText variant="smallStrong" color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > maxCount ? `${maxCount}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
