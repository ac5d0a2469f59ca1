import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { hideToast, useToastStore } from '@/lib/overlays/toast';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';

const TOAST_DURATIONS_MS = { success: 3000, error: 6000 };

/** Sits below the header, where neither the keyboard nor a footer covers it, and lets touches through. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (toast === null) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) return null;
  return (
    <View style={[styles.container, { top: top + sizes.bar + spacing.sm }]}>
      <Row role="alert" style={[styles.toast, { borderColor: colors[toast.tone] }]}>
        <Icon icon={toast.tone === 'success' ? CircleCheck : CircleAlert} color={toast.tone} />
        <AppText variant="captionStrong" style={layoutStyles.shrink}>
          {toast.message}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.bubble,
    borderWidth: 1,
    backgroundColor: colors.surfaceRaised,
  },
});
