import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { colors } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { showToast } from '@/lib/overlays/toast';
import { closeScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@domain/auth/password';

import { FormPasswordField } from '../components/FormPasswordField';
import { FormScreen } from '../components/FormScreen';
import { setPassword } from '../services/passwordChange';
import { runWithRecentSignIn } from '../store/recentSignInStore';

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { email, hasPassword } = useMember();
  const form = useZodForm(newPasswordSchema, { password: '' });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async ({ password }) => {
    if (!(await runWithRecentSignIn(() => setPassword(password)))) return;
    releaseGuard();
    closeScreen();
    showToast(t('auth.password.saved'));
  });
  return (
    <FormScreen
      title={t('auth.password.label')}
      heading={t(hasPassword ? 'auth.password.change' : 'auth.password.set')}
      message={t('auth.password.message')}
    >
      {/* Tells a password manager which account the password belongs to. */}
      <TextField
        label={t('auth.email')}
        value={email}
        autoComplete="username"
        readOnly
        style={styles.readOnlyInput}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password.newPassword')}
        hint={t('auth.password.hint', { minimum: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        onSubmitEditing={() => submission.runMutation()}
      />
      <SubmitButton label={t('auth.password.save')} mutation={submission} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ readOnlyInput: { color: colors.textMuted } });
