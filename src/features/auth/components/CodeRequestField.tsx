import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormFields';
import { EMAIL_INPUT_PROPS } from '@/components/form/TextField';

import type { CodeRequest } from '../core/useCodeRequest';

export function CodeRequestField({ form, submission }: CodeRequest): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={form.control}
      name="email"
      label={t('auth.email')}
      {...EMAIL_INPUT_PROPS}
      enterKeyHint="send"
      onSubmitEditing={() => submission.runMutation()}
    />
  );
}
