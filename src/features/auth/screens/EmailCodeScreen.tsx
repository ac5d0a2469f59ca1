import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/lib/routes';

import { CodeForm } from '../components/CodeForm';
import { FormScreen } from '../components/FormScreen';
import { signInWithCode } from '../services/emailSignIn';

export function EmailCodeScreen({ params: { email, purpose } }: ScreenProps<'EmailCode'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormScreen
      title={t('auth.signIn')}
      heading={t('auth.code.heading')}
      message={t(purpose === 'recovery' ? 'auth.recovery.sent' : 'auth.code.sentIfMember', { email })}
    >
      <CodeForm email={email} purpose={purpose} submitLabel={t('auth.signIn')} onSubmit={signInWithCode} />
    </FormScreen>
  );
}
