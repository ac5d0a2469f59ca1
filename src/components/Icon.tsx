import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, tones, type ColorName, type Tone } from '@/constants/theme';

/** Import icons one by one from `lucide-react-native/icons/<name>`: the package's index adds 2.4 MB. */
export type IconComponent = LucideIcon;

export function Icon({
  icon: Glyph,
  size = 18,
  color = 'accent',
}: {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.8} />
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 36,
}: {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const frame = { width: size, height: size, borderRadius: Math.max(radii.control, size / 3.6) };
  return (
    <View style={[styles.tile, frame, { backgroundColor: colors[tones[tone].surface] }]}>
      <Icon icon={icon} size={size / 2} color={tone === 'accent' ? 'accentSelected' : tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
