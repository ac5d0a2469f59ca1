import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { Notice } from '@/components/Notice';
import { StackScreen } from '@/components/Screen';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { showToast } from '@/lib/overlays/toast';
import type { ScreenProps } from '@/lib/routes';
import { closeScreen } from '@/lib/routes/navigation';
import { addGroupMembersContract } from '@domain/chat/contracts';
import type { Profile } from '@domain/members/member';

import { ConversationLoader } from '../components/ConversationLoader';
import { GroupMemberPicker } from '../components/GroupMemberPicker';

export function AddGroupMembersScreen({
  params: { conversationId },
}: ScreenProps<'AddGroupMembers'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedProfiles, setSelectedProfiles] = useState<Profile[]>([]);
  const memberIds = selectedProfiles.map(({ id }) => id);
  const addition = useMutation(
    async () => {
      await callFunction(addGroupMembersContract, { conversationId, memberIds });
      showToast(t('chat.group.added', { count: memberIds.length }));
      if (navigation.isFocused()) closeScreen();
    },
    { errorDisplay: 'inline' },
  );

  return (
    <ConversationLoader conversationId={conversationId}>
      {({ name, participantIds }) => (
        <StackScreen
          title={t('chat.group.addMembers')}
          subtitle={name ?? undefined}
          footer={
            <SubmitButton
              label={t('chat.group.addCount', { count: memberIds.length })}
              mutation={{ ...addition, isDisabled: addition.isDisabled || memberIds.length === 0 }}
            />
          }
        >
          <GroupMemberPicker
            header={<Notice icon={Eye} tone="accent" message={t('chat.group.historyHint')} />}
            participantIds={participantIds}
            selectedProfiles={selectedProfiles}
            onChange={setSelectedProfiles}
          />
        </StackScreen>
      )}
    </ConversationLoader>
  );
}
