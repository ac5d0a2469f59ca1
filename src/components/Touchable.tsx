import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
}

export function Touchable({ style, isDisabled = false, onPress, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={onPress && (() => onPress())}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
