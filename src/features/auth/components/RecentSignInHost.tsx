import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/Sheet';
import { useMutation } from '@/hooks/useMutation';

import { renewSignIn, requestEmailCode, type CodeSubmission } from '../services/emailSignIn';
import { useRecentSignInStore, type RecentSignInRequest } from '../store/recentSignInStore';
import { CodeForm } from './CodeForm';

function RecentSignInSheet({ email, settleRequest }: RecentSignInRequest): ReactNode {
  const { t } = useTranslation();
  // Held outside the sheet's children, which unmount if the app locks while she reads her mail.
  const [isCodeSent, setIsCodeSent] = useState(false);
  const codeRequest = useMutation(
    async () => {
      await requestEmailCode(email, 'sign_in');
      setIsCodeSent(true);
    },
    { errorDisplay: 'inline' },
  );

  async function confirmIdentity(submission: CodeSubmission): Promise<void> {
    await renewSignIn(submission);
    settleRequest(true);
  }

  return (
    <Sheet title={t('auth.recentSignIn.title')} onClose={() => settleRequest(false)}>
      <AppText color="textSecondary">
        {t(isCodeSent ? 'auth.code.sent' : 'auth.recentSignIn.message', { email })}
      </AppText>
      {isCodeSent ? (
        <CodeForm
          email={email}
          purpose="sign_in"
          submitLabel={t('auth.recentSignIn.confirm')}
          onSubmit={confirmIdentity}
        />
      ) : (
        <>
          <SubmitButton label={t('auth.code.request')} icon={Mail} mutation={codeRequest} />
          <Button label={t('common.cancel')} variant="text" onPress={() => settleRequest(false)} />
        </>
      )}
    </Sheet>
  );
}

export function RecentSignInHost(): ReactNode {
  const request = useRecentSignInStore((state) => state.request);
  return request && <RecentSignInSheet {...request} />;
}
