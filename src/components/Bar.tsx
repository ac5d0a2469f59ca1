import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';
import { closeScreen } from '@/lib/routes/navigation';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

export function HeaderBar({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap="md" style={styles.headerContent}>
        {children}
      </Row>
    </View>
  );
}

export function FooterBar({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <Column gap="sm" style={[styles.footer, { paddingBottom }]}>
      {children}
    </Column>
  );
}

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('common.back')} hasBackground onPress={closeScreen} />;
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: colors.accent, backgroundColor: colors.background },
  headerContent: { minHeight: sizes.bar, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});
