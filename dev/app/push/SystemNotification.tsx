import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layoutStyles, Row } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { PushPayload } from '@domain/notifications/push';

import { DEV_STRIP_HEIGHT } from '../../environment';

interface SystemNotificationProps {
  payload: PushPayload;
  olderCount: number;
  onTap: (isColdStart: boolean) => void;
  onClear: () => void;
}

/** Light, so that it cannot be mistaken for a part of the app. */
export function SystemNotification({
  payload,
  olderCount,
  onTap,
  onClear,
}: SystemNotificationProps): ReactNode {
  const actions = [
    { label: 'Open from a cold start', onPress: () => onTap(true) },
    { label: olderCount === 0 ? 'Clear' : `Clear all ${olderCount + 1}`, onPress: onClear },
  ];
  return (
    <View testID="system-notification" style={styles.card}>
      <Touchable onPress={() => onTap(false)}>
        <Row gap="md" style={styles.content}>
          <View style={styles.appIcon}>
            <Logo size={28} />
          </View>
          <View style={layoutStyles.fill}>
            <AppText variant="bodyStrong" color="black" numberOfLines={1}>
              {payload.title}
            </AppText>
            <AppText variant="caption" color="black" numberOfLines={3}>
              {payload.body}
            </AppText>
          </View>
        </Row>
      </Touchable>
      <Row gap="none">
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} onPress={onPress} style={[layoutStyles.centered, styles.action]}>
            <AppText variant="smallStrong" color="plum">
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: DEV_STRIP_HEIGHT + spacing.sm,
    alignSelf: 'center',
    width: '95%',
    maxWidth: sizes.maxFrameWidth - spacing.lg,
    borderRadius: radii.ticket,
    backgroundColor: colors.textPrimary,
  },
  content: { padding: spacing.md },
  appIcon: { padding: spacing.xs, borderRadius: radii.control, backgroundColor: colors.plumDark },
  action: { flexGrow: 1, minHeight: sizes.touchTarget, borderTopWidth: 1, borderColor: colors.textSecondary },
});
