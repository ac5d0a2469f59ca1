import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeFieldError } from '@/hooks/useZodForm';
import { DateTimeInput } from '@/platform/DateTimeInput';
import type { LocalDateTime } from '@domain/time/timeZones';

import type { ChoiceOption } from '../choice';
import { Row } from '../Layout';
import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { SelectField } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';

/** Binds a component to the form field `name`, whose value has type `Value`. */
export interface FormBinding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output, string> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={describeFieldError(fieldState.error)}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output, string | null> &
  FieldFrameProps & { options: readonly ChoiceOption<string>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField<string>
      {...props}
      value={field.value}
      onChange={field.onChange}
      errorMessage={describeFieldError(fieldState.error)}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output, boolean> & Omit<SwitchRowProps, 'value' | 'onChange'>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output, LocalDateTime> & FieldFrameProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...props} errorMessage={describeFieldError(fieldState.error)}>
      <Row>
        {(['date', 'time'] as const).map((mode) => (
          <View key={mode} style={styles[mode]}>
            <DateTimeInput
              label={t(`common.dateTime.${mode}`, { label: props.label })}
              mode={mode}
              value={field.value}
              onChange={field.onChange}
            />
          </View>
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ date: { flex: 6 }, time: { flex: 5 } });
