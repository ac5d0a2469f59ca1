import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colors, textStyles, type ColorName, type TextVariant } from '@/constants/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      {...props}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...textStyles, centered: { textAlign: 'center' } });
