import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { KeyboardScrollView, type KeyboardScrollViewProps } from '@/platform/keyboard';

import { AppText } from './AppText';
import { BackButton, FooterBar, HeaderBar } from './Bar';
import { layoutStyles, Row } from './Layout';
import { OfflineBanner } from './OfflineBanner';

interface TabScreenProps extends PropsWithChildren {
  offlineDetail?: string;
}

/** The body of a tab. The navigator draws the top bar and the tab bar. */
export function TabScreen({ offlineDetail, children }: TabScreenProps): ReactNode {
  return (
    <View style={layoutStyles.fill}>
      <OfflineBanner detail={offlineDetail} />
      {children}
    </View>
  );
}

interface StackScreenProps extends TabScreenProps {
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  footer?: ReactNode;
}

export function StackScreen({
  title,
  subtitle,
  headerActions,
  footer,
  ...bodyProps
}: StackScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[layoutStyles.fill, !footer && { paddingBottom: bottom }]}>
      <HeaderBar>
        <BackButton />
        <View style={layoutStyles.fill}>
          <AppText role="heading" variant="barTitle" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        <Row gap="none">{headerActions}</Row>
      </HeaderBar>
      <TabScreen {...bodyProps} />
      {Boolean(footer) && <FooterBar>{footer}</FooterBar>}
    </View>
  );
}

/** Padded, scrolling content that stays clear of the keyboard. */
export function ScrollContent({ contentContainerStyle, ...props }: KeyboardScrollViewProps): ReactNode {
  return (
    <KeyboardScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

/** A tab's large title, with an optional action beside it. */
export function PageTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Row>
      <AppText role="heading" variant="display" style={layoutStyles.fill}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg } });
