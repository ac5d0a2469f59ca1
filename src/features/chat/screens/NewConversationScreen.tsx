import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MemberPicker } from '@/components/MemberPicker';
import { StackScreen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useBlockedMemberIds } from '@/features/moderation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { replaceScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import type { CallableRequest } from '@domain/callable';
import { createConversationContract } from '@domain/chat/contracts';
import { conversationKindSchema, type Conversation } from '@domain/chat/conversation';
import type { Profile } from '@domain/members/member';

import { GroupMemberPicker } from '../components/GroupMemberPicker';
import { GroupNameSheet } from '../components/GroupNameSheet';

export function NewConversationScreen(): ReactNode {
  const { t } = useTranslation();
  const memberId = useMember().id;
  const blockedMemberIds = useBlockedMemberIds();
  const [kind, setKind] = useState<Conversation['kind']>('private');
  const [selectedProfiles, setSelectedProfiles] = useState<Profile[]>([]);
  /** Set while the name sheet is open. */
  const [groupRequestId, setGroupRequestId] = useState<string | null>(null);
  const releaseDiscardGuard = useDiscardGuard(selectedProfiles.length > 1);
  const navigation = useNavigation();

  async function startConversation(
    request: CallableRequest<typeof createConversationContract>,
  ): Promise<void> {
    const { conversationId } = await callFunction(createConversationContract, request);
    releaseDiscardGuard();
    if (navigation.isFocused()) replaceScreen('Thread', { conversationId });
  }
  const privateStart = useMutation(({ id }: Profile) =>
    startConversation({ kind: 'private', memberIds: [id] }),
  );

  const kindControl = (
    <SegmentedControl
      options={conversationKindSchema.options.map((value) => ({
        value,
        label: t(`chat.new.kinds.${value}`),
      }))}
      value={kind}
      onChange={setKind}
    />
  );
  const memberIds = selectedProfiles.map(({ id }) => id);

  return (
    <StackScreen
      title={t('chat.new.title')}
      footer={
        kind === 'group' && (
          <Button
            label={t('chat.new.continue', { count: memberIds.length })}
            isDisabled={memberIds.length === 0}
            onPress={() => setGroupRequestId(randomUUID())}
          />
        )
      }
    >
      {kind === 'private' ? (
        <MemberPicker
          header={kindControl}
          excludedIds={[...blockedMemberIds]}
          isDisabled={privateStart.isDisabled}
          onSelect={privateStart.runMutation}
        />
      ) : (
        <GroupMemberPicker
          header={kindControl}
          participantIds={[memberId]}
          selectedProfiles={selectedProfiles}
          onChange={setSelectedProfiles}
        />
      )}
      {groupRequestId !== null && (
        <GroupNameSheet
          title={t('chat.new.nameTitle')}
          submitLabel={t('chat.new.create')}
          initialName=""
          onSubmit={(name) =>
            startConversation({ kind: 'group', memberIds, name, requestId: groupRequestId })
          }
          onClose={() => setGroupRequestId(null)}
        />
      )}
    </StackScreen>
  );
}
