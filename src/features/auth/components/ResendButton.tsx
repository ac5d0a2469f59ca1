import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMutation } from '@/hooks/useMutation';
import { SECOND_MS } from '@domain/time/durations';

/** Long enough for most mail to arrive, because a resend invalidates the previous code. */
const RESEND_DELAY_SECONDS = 30;

/** Counts down from the moment it is mounted. */
export function ResendButton({ onResend }: { onResend: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime(SECOND_MS);
  const [sentAt] = useState(now);
  const { runMutation, isPending, isDisabled } = useMutation(onResend);
  const seconds = RESEND_DELAY_SECONDS - (now.getTime() - sentAt.getTime()) / SECOND_MS;
  return (
    <Button
      label={seconds > 0 ? t('auth.code.resendCountdown', { seconds }) : t('auth.code.resend')}
      variant="text"
      isLoading={isPending}
      isDisabled={isDisabled || seconds > 0}
      onPress={runMutation}
    />
  );
}
