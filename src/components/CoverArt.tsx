import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '@/constants/theme';

import { CoverPattern, type CoverPatternProps } from './CoverPattern';
import { MediaImage } from './MediaImage';

const FADE_COLORS = {
  scrim: [colors.backgroundClear, colors.scrim],
  background: [colors.backgroundClear, colors.background],
} as const;

interface CoverArtProps extends CoverPatternProps, Pick<ViewProps, 'style' | 'children'> {
  imageUrl?: string | null;
  /** `scrim` darkens the bottom for text; `background` blends it into the screen. */
  fade?: keyof typeof FADE_COLORS;
}

/** A container whose background is an uploaded image, or else a pattern drawn from `seed`. */
export function CoverArt({ seed, isBranded, imageUrl, fade, style, children }: CoverArtProps): ReactNode {
  return (
    <View style={[styles.container, style]}>
      <CoverPattern seed={seed} isBranded={isBranded} />
      {imageUrl && <MediaImage url={imageUrl} isOverlay />}
      {fade && (
        <LinearGradient colors={FADE_COLORS[fade]} locations={[0.2, 0.95]} style={StyleSheet.absoluteFill} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
