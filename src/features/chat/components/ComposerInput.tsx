import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { fieldStyles } from '@/components/form/FieldFrame';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { GROWING_INPUT_STYLE } from '@/platform/growingInput';
import { MAX_MESSAGE_LENGTH } from '@domain/chat/message';

/** Above the message limit, so that she can shorten a long paste instead of losing its end. */
const MAX_DRAFT_LENGTH = 10 * MAX_MESSAGE_LENGTH;

/** Grows with its text, up to about six lines. */
export function ComposerInput(props: { value: string; onChangeText: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      {...props}
      multiline
      aria-label={t('chat.composer.label')}
      placeholder={t('chat.composer.label')}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      maxLength={MAX_DRAFT_LENGTH}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[fieldStyles.input, styles.input, GROWING_INPUT_STYLE, isFocused && fieldStyles.focused]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 136,
    paddingHorizontal: spacing.md,
    // iOS ignores `paddingVertical` at the top of a multi-line input.
    paddingTop: spacing.md,
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
