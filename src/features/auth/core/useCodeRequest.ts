import type { UseFormReturn } from 'react-hook-form';

import type { Mutation } from '@/hooks/useMutation';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { openScreen } from '@/lib/routes/navigation';
import { requestEmailCodeContract } from '@domain/auth/contracts';

import { requestEmailCode } from '../services/emailSignIn';

const emailFormSchema = requestEmailCodeContract.input.pick({ email: true });

export interface CodeRequest {
  form: UseFormReturn<{ email: string }, unknown, { email: string }>;
  submission: Mutation;
}

/** A form that mails a code and opens the screen on which it is entered. */
export function useCodeRequest(purpose: 'sign_in' | 'recovery', initialEmail = ''): CodeRequest {
  const form = useZodForm(emailFormSchema, { email: initialEmail });
  const submission = useFormSubmit(form, async ({ email }) => {
    await requestEmailCode(email, purpose);
    openScreen('EmailCode', { email, purpose });
  });
  return { form, submission };
}
