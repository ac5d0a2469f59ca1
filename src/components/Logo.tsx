import type { ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { LOGO_GEOMETRY } from '@domain/brand';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d={LOGO_GEOMETRY.stemPath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={LOGO_GEOMETRY.stemWidth}
        strokeLinecap="round"
      />
      {LOGO_GEOMETRY.circles.map((circle) => (
        <Circle key={circle.cx} {...circle} />
      ))}
    </Svg>
  );
}
