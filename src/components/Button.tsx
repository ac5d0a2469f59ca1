import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { layoutStyles } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  text: 'accent',
  danger: 'error',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Pick<TouchableProps, 'style' | 'isDisabled' | 'aria-label' | 'testID'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconComponent;
  isLoading?: boolean;
  isCompact?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  isCompact = false,
  isDisabled = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  // Dark text on dimmed gold would be unreadable, and a label such as "Sold out" carries information.
  const isMuted = variant === 'primary' && isDisabled && !isLoading;
  const color = isMuted ? 'white' : LABEL_COLORS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.base, styles[isMuted ? 'muted' : variant], isCompact && styles.compact, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <AppText variant="bodyStrong" color={color} isCentered style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget },
  primary: { backgroundColor: colors.accent },
  muted: { backgroundColor: colors.disabledSurface },
  secondary: { backgroundColor: colors.accentSurface, borderWidth: 1, borderColor: colors.accentBorder },
  danger: { backgroundColor: colors.errorSurface },
  text: { minHeight: sizes.touchTarget },
});
