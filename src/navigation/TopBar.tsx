import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { HeaderBar } from '@/components/Bar';
import { layoutStyles, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useIsVip } from '@/hooks/useIsVip';
import { openTab } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';

/** `children` are the actions at the end of the bar. */
export function TopBar({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { firstName, photoUrl } = useMember();
  const isVip = useIsVip();
  return (
    <HeaderBar>
      <Touchable
        aria-label={t('common.openProfile', { name: firstName })}
        onPress={() => openTab('Profile')}
        style={styles.identity}
      >
        <Avatar name={firstName} photoUrl={photoUrl} size={30} isVip={isVip} />
        <AppText variant="bodyStrong" numberOfLines={1} style={layoutStyles.shrink}>
          {firstName}
        </AppText>
      </Touchable>
      <Row gap="xs" style={styles.wordmark}>
        <Logo size={24} />
        <AppText variant="heading" color="accent" allowFontScaling={false}>
          {t('common.appName')}
        </AppText>
      </Row>
      <Row isFilling style={styles.actions}>
        {children}
      </Row>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  identity: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  wordmark: { marginRight: spacing.sm },
  actions: { justifyContent: 'flex-end' },
});
