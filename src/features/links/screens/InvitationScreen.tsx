import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Hint, Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useCallableQuery } from '@/hooks/useCallableQuery';
import { closeScreen, openScreen } from '@/lib/routes/navigation';
import { useOptionalMember } from '@/lib/session/sessionStore';
import { useStoredValue } from '@/lib/storage/storedValue';
import { getInvitationContract } from '@domain/links/contracts';

import { InvitationCard } from '../components/InvitationCard';
import { pendingInvitation } from '../store/pendingInvitation';

/** When its details cannot be loaded, the invitation is shown without them, so that she can still apply. */
export function InvitationScreen(): ReactNode {
  const { t } = useTranslation();
  const isGuest = useOptionalMember() === null;
  const invitation = useStoredValue(pendingInvitation) ?? { referralCode: null, eventId: null };
  const {
    value: details,
    status,
    errorMessage,
    retryLoad,
  } = useCallableQuery(getInvitationContract, invitation);
  const showsCode = isGuest && details?.inviterName !== null;

  return (
    <StackScreen
      title={t('links.invitation.title')}
      footer={
        isGuest && (
          <>
            <Button label={t('links.invitation.apply')} onPress={() => openScreen('SignUp')} />
            <Button label={t('links.invitation.signIn')} variant="text" onPress={closeScreen} />
          </>
        )
      }
    >
      <ScrollContent>
        {status === 'loading' ? (
          <Skeleton cardCount={1} coverHeight={300} />
        ) : (
          <InvitationCard {...details} referralCode={showsCode ? invitation.referralCode : null} />
        )}
        {invitation.eventId !== null && (
          <Hint
            icon={LockKeyhole}
            message={t(isGuest ? 'links.invitation.membersOnly' : 'links.invitation.opensAfterApproval')}
          />
        )}
        {status === 'error' && (
          <>
            <Notice message={errorMessage} tone="warning" />
            <Button label={t('common.retry')} variant="secondary" onPress={retryLoad} />
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
