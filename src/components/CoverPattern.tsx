import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, Path, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { colors, gradients } from '@/constants/theme';
import { hashSeed } from '@domain/hash';

import { COVER_HEIGHT, COVER_WIDTH, createCoverGeometry } from './coverGeometry';

const BLOSSOM_FILLS = [
  { fill: colors.accent, fillOpacity: 0.6 },
  { fill: colors.accent, fillOpacity: 0.95 },
  { fill: colors.accentPale, fillOpacity: 0.8 },
  { fill: colors.accentSelected, fillOpacity: 0.9 },
];

export interface CoverPatternProps {
  seed: string;
  /** Uses the plum gradient, whatever the seed. */
  isBranded?: boolean;
}

export const CoverPattern = memo(function CoverPattern({
  seed,
  isBranded = false,
}: CoverPatternProps): ReactNode {
  const gradientId = useId();
  const { stemPath, blossomPaths } = createCoverGeometry(seed);
  const [innerColor, outerColor] =
    gradients.covers[isBranded ? 0 : hashSeed(seed) % gradients.covers.length] ?? gradients.covers[0];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${COVER_WIDTH} ${COVER_HEIGHT}`}
        preserveAspectRatio="xMaxYMin slice"
      >
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={COVER_WIDTH * 0.8}
            cy={0}
            r={COVER_WIDTH}
          >
            <Stop offset={0} stopColor={innerColor} />
            <Stop offset={1} stopColor={outerColor} />
          </RadialGradient>
        </Defs>
        <Rect width={COVER_WIDTH} height={COVER_HEIGHT} fill={`url(#${gradientId})`} />
        <Path d={stemPath} fill="none" stroke={colors.accent} strokeOpacity={0.4} strokeWidth={0.7} />
        {blossomPaths.map((path, index) => (
          <Path key={index} d={path} {...BLOSSOM_FILLS[index]} />
        ))}
      </Svg>
    </View>
  );
});
