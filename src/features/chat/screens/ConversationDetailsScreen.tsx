import BellOff from 'lucide-react-native/icons/bell-off';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { VipBadge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { MutationButton } from '@/components/MutationButton';
import { Hint } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { SwitchRow } from '@/components/SwitchRow';
import { spacing } from '@/constants/theme';
import { MemberSheet } from '@/features/moderation';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import type { ScreenProps } from '@/lib/routes';
import { openScreen, openTab } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import {
  leaveConversationContract,
  renameGroupContract,
  setConversationMutedContract,
} from '@domain/chat/contracts';
import { getGroupOwnerId, type Conversation } from '@domain/chat/conversation';
import { getParticipantCollection } from '@domain/chat/participant';

import { ConversationAvatar } from '../components/ConversationAvatar';
import { ConversationLoader } from '../components/ConversationLoader';
import { GroupMemberList } from '../components/GroupMemberList';
import { GroupNameSheet } from '../components/GroupNameSheet';
import { useConversationIdentity } from '../core/useIdentity';

function MuteRow({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const participant = useCachedDocument(getParticipantCollection(conversationId), useMember().id).value;
  const muting = useMutation((muted: boolean) =>
    callFunction(setConversationMutedContract, { conversationId, muted }),
  );
  return (
    <SwitchRow
      icon={BellOff}
      title={t('chat.details.mute')}
      subtitle={t('chat.details.muteHint')}
      value={participant?.muted ?? false}
      isDisabled={muting.isDisabled || !participant}
      onChange={muting.runMutation}
    />
  );
}

function LeaveButton({ conversation: { id, kind } }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const departure = useMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`chat.details.leave.${kind}.title`),
      message: t(`chat.details.leave.${kind}.message`),
      confirmLabel: t('chat.details.leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The thread closes first, because its listeners are denied as soon as she has left.
    openTab('Chat');
    await callFunction(leaveConversationContract, { conversationId: id });
  });
  return (
    <MutationButton
      label={t(`chat.details.leave.${kind}.action`)}
      variant="danger"
      icon={LogOut}
      mutation={departure}
    />
  );
}

function ConversationDetails({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const conversationId = conversation.id;
  const isGroup = conversation.kind === 'group';
  const isOwner = getGroupOwnerId(conversation) === useMember().id;
  const { name, isVip, peerId } = useConversationIdentity(conversation);
  const [isRenaming, setIsRenaming] = useState(false);
  const [openMemberId, setOpenMemberId] = useState<string | null>(null);

  async function renameGroup(newName: string): Promise<void> {
    await callFunction(renameGroupContract, { conversationId, name: newName });
    setIsRenaming(false);
  }

  return (
    <StackScreen title={t(`chat.details.title.${conversation.kind}`)}>
      <ScrollContent>
        <Column style={styles.identity}>
          <ConversationAvatar conversation={conversation} size={72} />
          <AppText role="heading" aria-level={2} variant="title" isCentered style={styles.name}>
            {name}
          </AppText>
          {isVip && <VipBadge />}
        </Column>
        <RowGroup>
          <MuteRow conversationId={conversationId} />
          {peerId !== null && (
            <ListRow
              icon={UserRound}
              title={t('chat.viewProfile')}
              subtitle={t('chat.viewProfileHint')}
              onPress={() => setOpenMemberId(peerId)}
            />
          )}
          {isOwner && (
            <>
              <ListRow icon={Pencil} title={t('chat.group.rename')} onPress={() => setIsRenaming(true)} />
              <ListRow
                icon={UserRoundPlus}
                title={t('chat.group.addMembers')}
                onPress={() => openScreen('AddGroupMembers', { conversationId })}
              />
            </>
          )}
        </RowGroup>
        {isGroup && <GroupMemberList group={conversation} onOpenMember={setOpenMemberId} />}
        {isGroup && !isOwner && <Hint icon={Info} message={t('chat.group.ownerHint')} />}
        <LeaveButton conversation={conversation} />
      </ScrollContent>
      {isRenaming && (
        <GroupNameSheet
          title={t('chat.group.rename')}
          submitLabel={t('common.save')}
          initialName={name}
          onSubmit={renameGroup}
          onClose={() => setIsRenaming(false)}
        />
      )}
      {openMemberId !== null && <MemberSheet memberId={openMemberId} onClose={() => setOpenMemberId(null)} />}
    </StackScreen>
  );
}

export function ConversationDetailsScreen({ params }: ScreenProps<'ConversationDetails'>): ReactNode {
  return (
    <ConversationLoader conversationId={params.conversationId}>
      {(conversation) => <ConversationDetails conversation={conversation} />}
    </ConversationLoader>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.sm },
  name: { maxWidth: '100%' },
});
