import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { openSettings } from 'expo-linking';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { layoutStyles } from '@/components/Layout';
import { colors, spacing } from '@/constants/theme';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useMutation } from '@/hooks/useMutation';
import { runInBackground } from '@/lib/logging';
import { runSystemPrompt } from '@/lib/systemPrompt';
import { QrScanner } from '@/platform/QrScanner';

const CORNER_GUIDES_PATH =
  'M1 17V8a7 7 0 0 1 7-7h9M83 1h9a7 7 0 0 1 7 7v9M99 83v9a7 7 0 0 1-7 7h-9M17 99H8a7 7 0 0 1-7-7v-9';

interface CameraNoticeProps {
  reason: 'undetermined' | 'denied' | 'failed';
  actionLabel: string;
  onAction: () => void;
}

function CameraNotice({ reason, actionLabel, onAction }: CameraNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={layoutStyles.grow}>
      <EmptyState
        icon={reason === 'undetermined' ? Camera : CameraOff}
        tone={reason === 'undetermined' ? 'accent' : 'warning'}
        title={t(`checkIn.camera.${reason}.title`)}
        message={t(`checkIn.camera.${reason}.message`)}
      >
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </ScrollView>
  );
}

interface ViewfinderProps extends PropsWithChildren {
  isTorchOn: boolean;
  onDetect: (qrText: string) => void;
}

/** The camera preview above `children`, or else what keeps the camera from running. */
export function Viewfinder({ children, ...scannerProps }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ get: false });
  const [hasFailed, setHasFailed] = useState(false);
  const isVisible = useIsScreenVisible();
  const grantAccess = useMutation(
    () => (permission?.canAskAgain ? runSystemPrompt(requestPermission) : openSettings()),
    { allowsOffline: true },
  );
  // The permission can change while she is in Settings.
  useEffect(() => {
    if (isVisible) runInBackground('Reading the camera permission', refreshPermission());
  }, [isVisible, refreshPermission]);

  if (permission?.granted === false) {
    return (
      <CameraNotice
        reason={permission.status === PermissionStatus.DENIED ? 'denied' : 'undetermined'}
        actionLabel={t(permission.canAskAgain ? 'checkIn.camera.start' : 'common.openSettings')}
        onAction={grantAccess.runMutation}
      />
    );
  }
  if (hasFailed) {
    return (
      <CameraNotice reason="failed" actionLabel={t('common.retry')} onAction={() => setHasFailed(false)} />
    );
  }
  return (
    <>
      <View aria-hidden style={styles.preview}>
        {permission !== null && isVisible && (
          <QrScanner {...scannerProps} onError={() => setHasFailed(true)} />
        )}
        <View style={styles.guides}>
          <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill} width="100%" height="100%">
            <Path
              d={CORNER_GUIDES_PATH}
              fill="none"
              stroke={colors.accentSelected}
              strokeWidth={1.2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: 'center', overflow: 'hidden', backgroundColor: colors.black },
  guides: { flex: 1, width: '64%', marginVertical: spacing.lg },
});
