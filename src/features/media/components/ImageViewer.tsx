import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { layoutStyles } from '@/components/Layout';
import { MediaImage } from '@/components/MediaImage';
import { colors, spacing } from '@/constants/theme';
import { useSessionStore } from '@/lib/session/sessionStore';

import { ZoomableView } from './ZoomableView';

/** A full-screen image, open while it is mounted. A modal would cover the lock screen, so it hides while locked. */
export function ImageViewer({ url, onClose }: { url: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isLocked = useSessionStore((state) => state.isLocked);
  if (isLocked) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('media.image')}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <ZoomableView>
          <MediaImage url={url} label={t('media.image')} contentFit="contain" style={layoutStyles.fill} />
        </ZoomableView>
        <View style={[styles.closeButton, { top: top + spacing.xl }]}>
          <IconButton icon={X} label={t('common.close')} hasBackground onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  closeButton: { position: 'absolute', right: spacing.lg },
});
