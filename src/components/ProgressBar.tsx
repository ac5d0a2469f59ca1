import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

export function ProgressBar({
  label,
  value,
  maximum,
}: {
  label: string;
  value: number;
  maximum: number;
}): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximum}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * value) / Math.max(maximum, 1)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
});
