import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/lib/connection';
import type { ScreenProps } from '@/lib/routes';

import { SignInOptions } from '../components/SignInOptions';
import { WelcomeHero } from '../components/WelcomeHero';

export function WelcomeScreen({ renderSlot }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const isOffline = useIsOffline();
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <WelcomeHero />
      <Column style={[styles.actions, { paddingBottom: Math.max(bottom, spacing.sm) }]}>
        {isOffline && (
          <Notice
            tone="warning"
            icon={WifiOff}
            message={t('common.offline.banner', { detail: t('auth.offlineDetail') })}
          />
        )}
        <Column gap="none">
          <SignInOptions />
          {renderSlot('welcomeSections', {})}
        </Column>
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: 0 },
  actions: { paddingHorizontal: spacing.xl },
});
