import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { fieldStyles } from '@/components/form/FieldFrame';
import type { FormBinding } from '@/components/form/FormFields';
import { Icon } from '@/components/Icon';
import { layoutStyles } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import { describeFieldError } from '@/hooks/useZodForm';

const BOX_SIZE = 24;

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FormBinding<Values, Output, boolean> & { label: string }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const isChecked: boolean = field.value;
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => field.onChange(!isChecked)}
        style={styles.row}
      >
        <View style={[styles.box, fieldState.invalid && fieldStyles.invalid, isChecked && styles.checkedBox]}>
          {isChecked && <Icon icon={Check} color="onAccent" />}
        </View>
        <AppText color="textSecondary" style={layoutStyles.fill}>
          {label}
        </AppText>
      </Touchable>
      {fieldState.invalid && (
        <AppText role="alert" aria-live="polite" variant="caption" color="error" style={styles.error}>
          {describeFieldError(fieldState.error)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BOX_SIZE / 4,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
  error: { marginLeft: BOX_SIZE + spacing.md },
});
