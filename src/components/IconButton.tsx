import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  hasBackground?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, hasBackground = false, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, hasBackground && styles.background]}>
      <Icon icon={icon} size={hasBackground ? 20 : 22} color={hasBackground ? 'accentSelected' : 'accent'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  background: { borderRadius: radii.control, backgroundColor: colors.surfaceRaised },
});
