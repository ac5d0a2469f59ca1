import type { CSSProperties, ReactNode } from 'react';

import { colors, radii, sizes, spacing, textStyles } from '@/constants/theme';

import type { DateTimeInputProps } from './DateTimeInput';

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  height: sizes.control,
  paddingInline: spacing.md,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.control,
  background: colors.surface,
  color: colors.textPrimary,
  colorScheme: 'dark',
  outlineColor: colors.accent,
  fontFamily: textStyles.body.fontFamily,
  fontSize: textStyles.body.fontSize,
};

export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps): ReactNode {
  return (
    <input
      aria-label={label}
      type={mode}
      value={value[mode]}
      style={inputStyle}
      onChange={({ target }) => onChange({ ...value, [mode]: target.value })}
    />
  );
}
