import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CoverArt } from '@/components/CoverArt';
import { Column, layoutStyles } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { MutationButton } from '@/components/MutationButton';
import { Notice } from '@/components/Notice';
import { colors, spacing } from '@/constants/theme';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useMutation } from '@/hooks/useMutation';
import { signOut } from '@/lib/session/sessionActions';
import { useStoredValue } from '@/lib/storage/storedValue';

import { attemptUnlock } from '../services/lockActions';
import { MAX_FAILURE_COUNT, storedFailureCount, useLockStore } from '../store/lockStore';

function useAutomaticPrompt(showPrompt: () => void): void {
  const isAppActive = useIsAppActive();
  const hasPrompted = useLockStore((state) => state.hasPrompted);
  const handleOpening = useEffectEvent(showPrompt);
  useEffect(() => {
    if (!isAppActive || hasPrompted) return;
    useLockStore.setState({ hasPrompted: true });
    handleOpening();
  }, [isAppActive, hasPrompted]);
}

/** Android's back button would otherwise close the hidden screens. */
function useExitOnBack(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function FailureNotice(): ReactNode {
  const { t } = useTranslation();
  const failureCount = useStoredValue(storedFailureCount);
  if (failureCount === 0) return null;
  return failureCount < MAX_FAILURE_COUNT - 1 ? (
    <Notice tone="warning" message={t('lock.notRecognized')} />
  ) : (
    <Notice message={t('lock.lastAttempt')} />
  );
}

/** Asks in place, because sheets are hidden while the app is locked. */
function SignOutConfirmation({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const signOutMutation = useMutation(signOut, { allowsOffline: true });
  return (
    <>
      <Notice tone="warning" message={t('lock.signOutWarning')} />
      <MutationButton label={t('lock.signOut')} variant="danger" mutation={signOutMutation} />
      <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
    </>
  );
}

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const unlock = useMutation(async () => setIsUnavailable((await attemptUnlock()) === 'unavailable'), {
    allowsOffline: true,
  });
  useAutomaticPrompt(unlock.runMutation);
  useExitOnBack();

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      <CoverArt seed="welcome" isBranded fade="background" style={styles.art} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom + spacing.lg }]}
      >
        <Column style={[layoutStyles.grow, layoutStyles.centered, styles.identity]}>
          <Logo size={72} />
          <AppText role="heading" variant="display" isCentered>
            {t('lock.title')}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('lock.message')}
          </AppText>
        </Column>
        {isConfirmingSignOut ? (
          <SignOutConfirmation onCancel={() => setIsConfirmingSignOut(false)} />
        ) : (
          <>
            {isUnavailable ? <Notice tone="warning" message={t('lock.unavailable')} /> : <FailureNotice />}
            <MutationButton label={t('lock.unlock')} icon={ScanFace} mutation={unlock} />
            <Button
              label={t('lock.useAnotherMethod')}
              variant="text"
              onPress={() => setIsConfirmingSignOut(true)}
            />
          </>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  art: { position: 'absolute', top: 0, left: 0, right: 0, height: '42%' },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl },
  identity: { paddingTop: 120, paddingBottom: spacing.lg },
});
