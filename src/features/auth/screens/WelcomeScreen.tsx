import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CoverArt } from '@/components/CoverArt';
import { FormTextField } from '@/components/form/FormFields';
import { EMAIL_INPUT_PROPS } from '@/components/form/TextField';
import { Logo } from '@/components/Logo';
import { Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/lib/routes';
import { emailSchema } from '@domain/fields';

import { signInWithPassword } from '../services/passwordSignIn';

const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export function WelcomeScreen({ renderSlot }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(credentialsSchema, { email: '', password: '' });
  const submission = useFormSubmit(form, ({ email, password }) => signInWithPassword(email, password));
  return (
    <ScrollContent>
      <CoverArt seed="welcome" isBranded fade="background" style={styles.hero}>
        <Logo size={56} />
        <AppText role="heading" variant="wordmark" color="accent">
          {t('common.appName')}
        </AppText>
        <AppText variant="title">{t('auth.tagline')}</AppText>
      </CoverArt>
      <FormTextField control={form.control} name="email" label={t('auth.email')} {...EMAIL_INPUT_PROPS} />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        secureTextEntry
        autoComplete="current-password"
      />
      <Notice message={submission.errorMessage} />
      <Button label={t('auth.signIn')} isLoading={submission.isPending} onPress={submission.runMutation} />
      {renderSlot('welcomeSections', {})}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  hero: {
    minHeight: 380,
    justifyContent: 'flex-end',
    margin: -spacing.lg,
    marginBottom: 0,
    padding: spacing.lg,
  },
});
