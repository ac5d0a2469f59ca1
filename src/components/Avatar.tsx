import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

import { AppText } from './AppText';
import { layoutStyles } from './Layout';
import { MediaImage } from './MediaImage';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
  /** Draws a crown. Like the avatar, it is hidden from screen readers. */
  isVip?: boolean;
}

function VipCrown({ avatarSize }: { avatarSize: number }): ReactNode {
  const size = Math.round(11 + avatarSize / 5);
  return (
    <View testID="vip-crown" style={[layoutStyles.centered, styles.crown, { width: size, height: size }]}>
      <Crown size={size * 0.56} color={colors.onAccent} fill={colors.onAccent} />
    </View>
  );
}

export function Avatar({ name, photoUrl, size = 36, isVip = false }: AvatarProps): ReactNode {
  const { formatUpperCase } = useFormatters();
  const [initial = ''] = name;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[layoutStyles.centered, styles.circle]}>
        <AppText
          variant="bodyStrong"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
        >
          {formatUpperCase(initial)}
        </AppText>
        {photoUrl && <MediaImage url={photoUrl} isOverlay />}
      </View>
      {isVip && <VipCrown avatarSize={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.avatar,
  },
  crown: {
    position: 'absolute',
    top: -4,
    right: -4,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
});
