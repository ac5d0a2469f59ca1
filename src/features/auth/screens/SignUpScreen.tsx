import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { pendingInvitation } from '@/features/links';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import type { ScreenProps } from '@/lib/routes';
import { useStoredValue } from '@/lib/storage/storedValue';
import { applicationFormSchema, type Application } from '@domain/auth/application';

import { ApplicationFields } from '../components/ApplicationFields';
import { CodeForm } from '../components/CodeForm';
import { FormScreen } from '../components/FormScreen';
import { requestEmailCode } from '../services/emailSignIn';
import { submitApplication } from '../services/submitApplication';

export function SignUpScreen({ params }: ScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const [application, setApplication] = useState<Application | null>(null);
  const form = useZodForm(applicationFormSchema, {
    firstName: '',
    email: params?.email ?? '',
    referralCode: useStoredValue(pendingInvitation)?.referralCode ?? '',
    hasDeclaredEligibility: false,
    hasAcceptedTerms: false,
  });
  const codeRequest = useFormSubmit(form, async (values) => {
    await requestEmailCode(values.email, 'sign_up');
    setApplication(values);
  });
  useDiscardGuard(form.formState.isDirty && application === null);
  // Going back from the code returns to the filled-in form.
  usePreventRemove(application !== null, () => setApplication(null));

  return application === null ? (
    <FormScreen
      title={t('auth.signUp.title')}
      heading={t('auth.signUp.heading')}
      message={t('auth.signUp.message')}
    >
      <ApplicationFields form={form} />
      <SubmitButton label={t('auth.signUp.continue')} mutation={codeRequest} />
    </FormScreen>
  ) : (
    <FormScreen
      title={t('auth.signUp.title')}
      heading={t('auth.code.heading')}
      message={t('auth.code.sent', { email: application.email })}
    >
      <CodeForm
        email={application.email}
        purpose="sign_up"
        submitLabel={t('auth.signUp.submit')}
        onSubmit={(submission) => submitApplication(application, submission)}
      />
    </FormScreen>
  );
}
