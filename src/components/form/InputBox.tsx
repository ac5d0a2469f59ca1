import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors } from '@/constants/theme';

import { fieldStyles } from './FieldFrame';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Read by screen readers. */
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  /** An `IconButton` at the end of the box. */
  accessory?: ReactNode;
}

export function InputBox({
  label,
  isInvalid = false,
  leading,
  accessory,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        Boolean(accessory) && fieldStyles.withAccessory,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        {...inputProps}
        style={[fieldStyles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 112, textAlignVertical: 'top' } });
