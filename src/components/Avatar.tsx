import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

import { AppText } from './AppText';
import { MediaImage } from './MediaImage';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

export function Avatar({ name, photoUrl, size = 36 }: AvatarProps): ReactNode {
  const { formatUpperCase } = useFormatters();
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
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
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.avatar,
  },
});
