import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentLoader } from '@/components/DocumentLoader';
import { EmptyState } from '@/components/EmptyState';
import { MutationButton } from '@/components/MutationButton';
import { Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { useMutation } from '@/hooks/useMutation';
import type { ScreenProps } from '@/lib/routes';
import { memberCollection, type Member } from '@domain/members/member';
import { getStatusAction, type StatusAction } from '@domain/membership/membershipState';

import { DecisionButtons } from '../components/DecisionButtons';
import { MemberActions } from '../components/MemberActions';
import { MemberHistory } from '../components/MemberHistory';
import { MemberSummary } from '../components/MemberSummary';
import { changeMemberStatus } from '../services/changeMemberStatus';

function ActivationButton({ member, action }: { member: Member; action: StatusAction }): ReactNode {
  const { t } = useTranslation();
  const activation = useMutation(() => changeMemberStatus([member], action));
  return <MutationButton label={t(`admin.actions.${action}`)} mutation={activation} />;
}

function renderFooter(member: Member): ReactNode {
  if (member.status === 'pending') return <DecisionButtons applicants={[member]} />;
  const action = getStatusAction(member, 'active');
  return action !== null && <ActivationButton member={member} action={action} />;
}

export function MemberDetailScreen({ params }: ScreenProps<'MemberDetail'>): ReactNode {
  const { t } = useTranslation();
  const title = t('admin.member.title');
  return (
    <DocumentLoader
      collection={memberCollection}
      documentId={params.memberId}
      title={title}
      notFoundState={
        <EmptyState
          icon={UserRoundX}
          title={t('admin.member.missingTitle')}
          message={t('admin.member.missingMessage')}
        />
      }
    >
      {(member) => (
        <StackScreen title={title} footer={renderFooter(member)}>
          <ScrollContent>
            <MemberSummary member={member} />
            {member.statusReason !== null && (
              <Notice message={t('membership.reason', { reason: member.statusReason })} tone="warning" />
            )}
            <MemberActions member={member} />
            <MemberHistory memberId={member.id} />
          </ScrollContent>
        </StackScreen>
      )}
    </DocumentLoader>
  );
}
