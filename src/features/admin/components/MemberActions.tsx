import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { runWithRecentSignIn } from '@/features/auth';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { useIsOffline } from '@/lib/connection';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import { useMember } from '@/lib/session/sessionStore';
import { ACCOUNT_CALL_TIMEOUT_MS, deleteMemberContract } from '@domain/account/contracts';
import type { Member } from '@domain/members/member';
import { setMemberRoleContract } from '@domain/membership/contracts';

import { ReasonSheet } from './ReasonSheet';

function RoleRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const role = member.role === 'admin' ? 'member' : 'admin';
  const actionLabel = t(`admin.roleChange.${role}.action`);
  const { runMutation, isDisabled } = useMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`admin.roleChange.${role}.title`, { name: member.firstName }),
      message: t(`admin.roleChange.${role}.message`),
      confirmLabel: actionLabel,
      isDestructive: role === 'member',
    });
    if (!isConfirmed) return;
    await callFunction(setMemberRoleContract, { memberId: member.id, role });
    showToast(t('common.saved'));
  });
  return (
    <ListRow
      icon={role === 'admin' ? ShieldCheck : ShieldOff}
      title={actionLabel}
      isDisabled={isDisabled}
      onPress={runMutation}
    />
  );
}

function SuspensionRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Ban}
        tone="warning"
        title={t('admin.actions.member_suspended')}
        isDisabled={useIsOffline()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReasonSheet members={[member]} action="member_suspended" onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function DeletionRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { runMutation, isDisabled } = useMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('admin.deletion.title'),
      message: t('admin.deletion.message', { email: member.email }),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWithRecentSignIn(async () => {
      await callFunction(
        deleteMemberContract,
        { memberId: member.id },
        { timeoutMs: ACCOUNT_CALL_TIMEOUT_MS },
      );
      showToast(t('admin.audit.actions.member_deleted'));
    });
  });
  return (
    <ListRow
      icon={Trash}
      tone="error"
      title={t('account.deletion.title')}
      subtitle={t('admin.deletion.summary')}
      isDisabled={isDisabled}
      onPress={runMutation}
    />
  );
}

export function MemberActions({ member }: { member: Member }): ReactNode {
  const isOtherMember = useMember().id !== member.id;
  const isActive = member.status === 'active';
  return (
    <RowGroup>
      {(isActive || member.role === 'admin') && <RoleRow member={member} />}
      {isActive && isOtherMember && <SuspensionRow member={member} />}
      {isOtherMember && <DeletionRow member={member} />}
    </RowGroup>
  );
}
