import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { fieldStyles } from '@/components/form/FieldFrame';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { LANGUAGE_TAGS } from '@domain/locale';
import { convertToLocalDateTime, parseAsUtc, type LocalDateTime } from '@domain/time/timeZones';

export interface DateTimeInputProps {
  label: string;
  mode: keyof LocalDateTime;
  value: LocalDateTime;
  onChange: (value: LocalDateTime) => void;
}

/** The picker runs in UTC, so the device's zone and its daylight saving never alter the wall-clock value. */
export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps): ReactNode {
  const { locale, formatDate } = useFormatters();
  const pickerProps = {
    mode,
    value: new Date(parseAsUtc(value)),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, selection: Date): void =>
      onChange({ ...value, [mode]: convertToLocalDateTime(selection, 'UTC')[mode] }),
  };

  if (Platform.OS === 'ios') {
    return (
      <View style={fieldStyles.box}>
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={label}
          display="compact"
          themeVariant="dark"
          accentColor={colors.accent}
          locale={LANGUAGE_TAGS[locale]}
        />
      </View>
    );
  }
  const text = formatDate(pickerProps.value, mode === 'date' ? 'dateWithYear' : 'time', 'UTC');
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      style={fieldStyles.box}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
    >
      <AppText>{text}</AppText>
    </Touchable>
  );
}
