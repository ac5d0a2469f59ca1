import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[cardStyles.frame, styles.padded, style]} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** A card of `ListRow`s. Each row draws its own top rule and the card clips the first, so a row may render nothing. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  if (Children.toArray(children).length === 0) return null;
  return (
    <View style={[cardStyles.frame, styles.group]}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  frame: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  highlighted: { borderColor: colors.accent },
});

const styles = StyleSheet.create({
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
  group: { paddingHorizontal: spacing.md + 2 },
  clip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
});
