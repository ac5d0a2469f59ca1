import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormBinding } from '@/components/form/FormFields';
import type { TextFieldProps } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';

export function FormPasswordField<Values extends FieldValues, Output>(
  props: FormBinding<Values, Output, string> & TextFieldProps,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.password.hide' : 'auth.password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
