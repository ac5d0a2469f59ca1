import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EMAIL_INPUT_PROPS } from '@/components/form/TextField';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import { credentialsSchema } from '@domain/auth/password';

import { FormPasswordField } from '../components/FormPasswordField';
import { FormScreen } from '../components/FormScreen';
import { signInWithPassword } from '../services/passwordSignIn';

export function PasswordSignInScreen({ params }: ScreenProps<'PasswordSignIn'>): ReactNode {
  const { t } = useTranslation();
  const initialEmail = params?.email ?? '';
  const form = useZodForm(credentialsSchema, { email: initialEmail, password: '' });
  const submission = useFormSubmit(form, ({ email, password }) => signInWithPassword(email, password));
  return (
    <FormScreen
      title={t('auth.signIn')}
      heading={t('auth.passwordSignIn.heading')}
      message={t('auth.passwordSignIn.message')}
    >
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="username"
        autoFocus={initialEmail === ''}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password.label')}
        autoComplete="current-password"
        autoFocus={initialEmail !== ''}
        onSubmitEditing={() => submission.runMutation()}
      />
      <SubmitButton label={t('auth.signIn')} mutation={submission} />
      <Button
        label={t('auth.recovery.title')}
        variant="text"
        onPress={() => openScreen('Recovery', { email: form.getValues('email') })}
      />
    </FormScreen>
  );
}
