import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { useIsOffline } from '@/lib/connection';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';

/** `detail` follows the word "Offline" and says what that means on this screen. */
export function OfflineBanner({ detail }: { detail?: string }): ReactNode {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} size={15} color="warning" />
      <AppText variant="caption" color="warning" style={layoutStyles.shrink}>
        {t('common.offline.banner', { detail: detail ?? t('common.offline.detail') })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.warningSurface,
  },
});
