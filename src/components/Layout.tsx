import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, type SpacingName } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  /** Takes the free space of its parent. */
  isFilling?: boolean;
}

export function Column({ gap = 'md', isFilling = false, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap: spacing[gap] }, isFilling && layoutStyles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  isWrapping = false,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return <Column {...props} gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  hidden: { display: 'none' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
