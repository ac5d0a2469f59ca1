import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const URL_INPUT_PROPS = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export type TextFieldProps = FieldFrameProps & InputBoxProps;

export function TextField({ hint, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <FieldFrame label={inputProps.label} hint={hint} errorMessage={errorMessage}>
      <InputBox {...inputProps} isInvalid={errorMessage !== undefined} />
    </FieldFrame>
  );
}
