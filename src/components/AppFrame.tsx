import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';

/** Keeps the app phone-shaped in a wide window. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.window}>
      <View style={styles.frame}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.black },
  frame: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxFrameWidth,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
});
