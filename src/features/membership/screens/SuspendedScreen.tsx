import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { SupportContact } from '@/features/links';
import { useMember } from '@/lib/session/sessionStore';
import { getMembershipState } from '@domain/membership/membershipState';

import { InactiveMemberScreen } from '../components/InactiveMemberScreen';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const state = getMembershipState(member) === 'declined' ? 'declined' : 'suspended';
  return (
    <InactiveMemberScreen title={t(`membership.${state}.title`)} message={t(`membership.${state}.message`)}>
      {member.statusReason !== null && (
        <Notice message={t('membership.reason', { reason: member.statusReason })} tone="warning" />
      )}
      <SupportContact />
    </InactiveMemberScreen>
  );
}
