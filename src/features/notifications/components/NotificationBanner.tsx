import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { layoutStyles, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useSessionStore } from '@/lib/session/sessionStore';
import type { PushPayload } from '@domain/notifications/push';

import { hideBanner } from '../services/bannerActions';
import { openPush } from '../services/pushHandlers';
import { usePushStore } from '../store/pushStore';
import { CategoryTile } from './CategoryTile';

const BANNER_DURATION_MS = 8000;

function BannerCard({ payload }: { payload: PushPayload }): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  // A lock or a sign-out unmounts the card, and its notification must not return afterwards.
  useEffect(() => hideBanner, []);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${payload.title}. ${payload.body}`);
    const timer = setTimeout(hideBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [payload]);

  function openBanner(): void {
    hideBanner();
    openPush(payload.data);
  }

  return (
    <Row
      testID="notification-banner"
      role="status"
      gap="none"
      style={[styles.banner, { top: top + spacing.xs }]}
    >
      <Touchable onPress={openBanner} style={styles.content}>
        <CategoryTile category={payload.data.category} />
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {payload.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {payload.body}
          </AppText>
        </View>
      </Touchable>
      <IconButton icon={X} label={t('notifications.dismiss')} onPress={hideBanner} />
    </Row>
  );
}

/** Shows a notification that arrives while the app is open. */
export function NotificationBanner(): ReactNode {
  const payload = usePushStore((state) => state.banner);
  const isLocked = useSessionStore((state) => state.isLocked);
  return payload !== null && !isLocked && <BannerCard payload={payload} />;
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
});
