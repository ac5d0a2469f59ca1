import { randomUUID } from 'expo-crypto';
import Clock from 'lucide-react-native/icons/clock';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Hint } from '@/components/Notice';
import { useMutation } from '@/hooks/useMutation';
import { isRefusal, RefusalError } from '@/lib/errors';
import { showToast } from '@/lib/overlays/toast';
import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  type EmailCodePurpose,
} from '@domain/auth/emailCode';

import { requestEmailCode, type CodeSubmission } from '../services/emailSignIn';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

interface CodeEntryProps {
  email: string;
  submitLabel: string;
  onSubmit: (submission: CodeSubmission) => Promise<void>;
}

function CodeEntry({ email, submitLabel, onSubmit }: CodeEntryProps): ReactNode {
  const [digits, setDigits] = useState('');
  const [requestId] = useState(randomUUID);
  const { runMutation, isPending, isDisabled, errorMessage } = useMutation(
    async (code: string) => {
      if (code.length < EMAIL_CODE_LENGTH) throw new RefusalError('incomplete_code');
      await onSubmit({ email, code, requestId }).catch((error: unknown) => {
        if (isRefusal(error, 'wrong_code')) setDigits('');
        throw error;
      });
    },
    { errorDisplay: 'inline' },
  );

  function handleChange(newDigits: string): void {
    setDigits(newDigits);
    if (newDigits.length === EMAIL_CODE_LENGTH && newDigits !== digits) runMutation(newDigits);
  }

  const submitDigits = (): void => runMutation(digits);
  return (
    <>
      <CodeField
        value={digits}
        errorMessage={errorMessage ?? undefined}
        onChange={handleChange}
        onSubmit={submitDigits}
      />
      <Button label={submitLabel} isLoading={isPending} isDisabled={isDisabled} onPress={submitDigits} />
    </>
  );
}

/** Submits at the last digit. Precondition: a code for `purpose` was just sent to `email`. */
export function CodeForm({
  purpose,
  ...entryProps
}: CodeEntryProps & { purpose: EmailCodePurpose }): ReactNode {
  const { t } = useTranslation();
  const [resendCount, setResendCount] = useState(0);

  async function resendCode(): Promise<void> {
    await requestEmailCode(entryProps.email, purpose);
    setResendCount(resendCount + 1);
    showToast(t('auth.code.resent'));
  }

  return (
    <Fragment key={resendCount}>
      <CodeEntry {...entryProps} />
      <ResendButton onResend={resendCode} />
      <Hint icon={Clock} message={t('auth.code.hint', { minutes: EMAIL_CODE_LIFETIME_MINUTES })} />
    </Fragment>
  );
}
