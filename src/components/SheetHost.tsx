import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useSheetStore, type SheetContent } from '@/lib/overlays/sheets';
import { useSessionStore } from '@/lib/session/sessionStore';
import { KeyboardInsetView } from '@/platform/keyboard';

import { AppText } from './AppText';
import { ErrorBoundary } from './ErrorBoundary';
import { IconButton } from './IconButton';
import { layoutStyles, Row } from './Layout';
import { ToastHost } from './ToastHost';

function SheetPanel({ title, onClose, children, isHidden }: SheetContent & { isHidden: boolean }): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      onAccessibilityEscape={onClose}
      style={[styles.panel, { marginTop: top + sizes.bar }, isHidden && layoutStyles.hidden]}
    >
      <Row style={styles.header}>
        <AppText role="heading" variant="heading" style={layoutStyles.fill}>
          {title}
        </AppText>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
      >
        <ErrorBoundary>{children}</ErrorBoundary>
      </ScrollView>
    </View>
  );
}

/** Shows the top sheet, and the toast above it. Covered sheets stay mounted and keep their state. */
export function SheetHost(): ReactNode {
  const sheets = [...useSheetStore((state) => state.sheets)];
  const isLocked = useSessionStore((state) => state.isLocked);
  const topSheet = sheets.at(-1)?.[1];
  if (topSheet === undefined || isLocked) return <ToastHost />;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={topSheet.title}
      onRequestClose={topSheet.onClose}
    >
      <KeyboardInsetView style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={topSheet.onClose}
        />
        {sheets.map(([sheetId, sheet]) => (
          <SheetPanel key={sheetId} {...sheet} isHidden={sheet !== topSheet} />
        ))}
      </KeyboardInsetView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxFrameWidth,
    borderTopLeftRadius: radii.ticket,
    borderTopRightRadius: radii.ticket,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.accentBorder,
    backgroundColor: colors.background,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
