import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/Layout';
import { gradients, radii } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { hashSeed } from '@domain/hash';

export function CompanyMonogram({ company }: { company: string }): ReactNode {
  const { formatUpperCase } = useFormatters();
  const [initial = ''] = /[\p{L}\p{N}]/u.exec(company) ?? company;
  const { covers } = gradients;
  return (
    <LinearGradient
      aria-hidden
      colors={covers[hashSeed(company) % covers.length] ?? covers[0]}
      style={[layoutStyles.centered, styles.tile]}
    >
      <AppText variant="title" color="accentPale" allowFontScaling={false}>
        {formatUpperCase(initial)}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ tile: { width: 48, height: 48, borderRadius: radii.bubble } });
