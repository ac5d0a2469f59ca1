import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useIncomingUrl } from '@/hooks/useIncomingUrl';
import { useMutation } from '@/hooks/useMutation';
import { showToast } from '@/lib/overlays/toast';
import { openScreen } from '@/lib/routes/navigation';
import { getServices } from '@/lib/services';
import { useOptionalMember, useSessionStore } from '@/lib/session/sessionStore';
import { removeUrlFragment } from '@/platform/urlFragment';
import { parseRecoveryLink } from '@domain/auth/recoveryLink';

import { signInWithRecoveryLink } from '../services/emailSignIn';

function RecoveryLinkSheet({ token, onClose }: { token: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const member = useOptionalMember();
  const [requestId] = useState(randomUUID);
  const redemption = useMutation(
    async () => {
      await signInWithRecoveryLink(token, requestId);
      onClose();
      showToast(t('auth.recoveryLink.signedIn'));
    },
    { errorDisplay: 'inline' },
  );

  // A change of member closes every sheet, but this one must still be able to report a failure.
  function closeUnlessPending(): void {
    if (!redemption.isPending) onClose();
  }

  return (
    <Sheet title={t('auth.recoveryLink.title')} onClose={closeUnlessPending}>
      <AppText color="textSecondary">{t('auth.recoveryLink.message')}</AppText>
      {member !== null && !redemption.isPending && (
        <Notice tone="warning" message={t('auth.recoveryLink.replacesSession', { email: member.email })} />
      )}
      <SubmitButton label={t('auth.signIn')} mutation={redemption} />
      {member === null && redemption.errorMessage !== null && (
        <Button
          label={t('auth.recoveryLink.requestAnother')}
          variant="secondary"
          onPress={() => openScreen('Recovery')}
        />
      )}
      <Button label={t('common.cancel')} variant="text" isDisabled={redemption.isPending} onPress={onClose} />
    </Sheet>
  );
}

/** Redeems a link only at a tap, because mail scanners load links and run their scripts. */
export function RecoveryLinkHost(): ReactNode {
  const [token, setToken] = useState<string | null>(null);
  // No sheet is open while the app is locked, so a sign-out from the lock screen keeps the token.
  const isLocked = useSessionStore((state) => state.isLocked);
  useIncomingUrl((url) => {
    const linkToken = parseRecoveryLink(getServices().settings.linkOrigin, url);
    if (linkToken !== null) removeUrlFragment();
    setToken(linkToken);
  });
  if (token === null || isLocked) return null;
  return <RecoveryLinkSheet key={token} token={token} onClose={() => setToken(null)} />;
}
