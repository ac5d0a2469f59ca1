import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, textStyles } from '@/constants/theme';

import { AppText } from '../AppText';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  return (
    <View style={styles.frame}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      {children}
      {errorMessage === undefined ? (
        hint !== undefined && (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )
      ) : (
        <AppText role="alert" aria-live="polite" variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withAccessory: { paddingRight: 0 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    color: colors.textPrimary,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

const styles = StyleSheet.create({ frame: { gap: 6 } });
