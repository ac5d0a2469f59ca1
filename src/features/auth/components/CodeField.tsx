import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldFrame, fieldStyles } from '@/components/form/FieldFrame';
import { Row } from '@/components/Layout';
import { colors, sizes } from '@/constants/theme';
import { EMAIL_CODE_LENGTH, extractCodeDigits } from '@domain/auth/emailCode';

interface CodeFieldProps {
  value: string;
  errorMessage?: string;
  onChange: (digits: string) => void;
  onSubmit: () => void;
}

/** A whole code that is pasted or autofilled after typed digits replaces them. */
function readDigits(previousDigits: string, text: string): string {
  const appendedDigits = text.startsWith(previousDigits)
    ? extractCodeDigits(text.slice(previousDigits.length))
    : '';
  return appendedDigits.length === EMAIL_CODE_LENGTH
    ? appendedDigits
    : extractCodeDigits(text).slice(0, EMAIL_CODE_LENGTH);
}

/** One transparent input covers the digit cells, so paste, autofill and screen readers meet a single field. */
export function CodeField({ value, errorMessage, onChange, onSubmit }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, EMAIL_CODE_LENGTH - 1);
  return (
    <FieldFrame label={t('auth.code.label')} errorMessage={errorMessage}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                errorMessage !== undefined && value === '' && fieldStyles.invalid,
                isFocused && index === cursorIndex && fieldStyles.focused,
              ]}
            >
              <AppText variant="figure" maxFontSizeMultiplier={1.6}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('auth.code.label')}
          value={value}
          onChangeText={(text) => onChange(readDigits(value, text))}
          onSubmitEditing={() => onSubmit()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          // Hides the caret. `caretHidden` would also remove the Paste menu on Android.
          selectionColor={colors.backgroundClear}
          style={[fieldStyles.input, StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: sizes.bar, justifyContent: 'center', paddingHorizontal: 0 },
  input: { color: colors.backgroundClear },
});
