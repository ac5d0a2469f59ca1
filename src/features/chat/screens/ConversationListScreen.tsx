import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { QueryList } from '@/components/QueryList';
import { PageTitle, TabScreen } from '@/components/Screen';
import { useBlockedMemberIds } from '@/features/moderation';
import { PushPermissionCard } from '@/features/notifications';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { openScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import { useStoredValue } from '@/lib/storage/storedValue';
import { isListedFor } from '@domain/chat/conversation';
import { buildConversationsQuery, buildMutedConversationsQuery } from '@domain/chat/queries';

import { ConversationRow } from '../components/ConversationRow';
import { DraftRows } from '../components/DraftRows';
import { RefusedMessageRows } from '../components/RefusedMessageRows';
import { useUnreadStates } from '../core/useUnreadStates';
import { useDraftConversationIds } from '../store/drafts';
import { outboxEntries } from '../store/outboxStore';

function openNewConversation(): void {
  openScreen('NewConversation');
}

export function ConversationListScreen(): ReactNode {
  const { t } = useTranslation();
  const memberId = useMember().id;
  const result = useCachedQuery(buildConversationsQuery(memberId), 'conversationList');
  const mutedParticipants = useCachedQuery(
    buildMutedConversationsQuery(memberId),
    'mutedConversations',
  ).items;
  const blockedMemberIds = useBlockedMemberIds();
  const unreadStates = useUnreadStates();
  const draftConversationIds = useDraftConversationIds();
  const queuedEntries = useStoredValue(outboxEntries);
  const hasUnsentContent = (id: string): boolean =>
    draftConversationIds.includes(id) || queuedEntries.some(({ conversationId }) => conversationId === id);
  const conversations = result.items.filter(
    (conversation) => isListedFor(conversation, memberId) || hasUnsentContent(conversation.id),
  );
  const isUnlisted = (conversationId: string): boolean =>
    !conversations.some(({ id }) => id === conversationId);
  const isListComplete = result.isLive && !result.hasMore;

  return (
    <TabScreen offlineDetail={t('chat.offlineDetail')}>
      <QueryList
        result={{ ...result, items: conversations }}
        cardCount={6}
        renderItem={(conversation) => (
          <ConversationRow
            conversation={conversation}
            blockedMemberIds={blockedMemberIds}
            unreadCount={
              unreadStates.find((state) => state.conversationId === conversation.id)?.unreadCount ?? 0
            }
            isMuted={mutedParticipants.some(({ conversationId }) => conversationId === conversation.id)}
          />
        )}
        header={
          <>
            <PageTitle title={t('common.tabs.Chat')}>
              <IconButton
                icon={SquarePen}
                label={t('chat.new.title')}
                hasBackground
                onPress={openNewConversation}
              />
            </PageTitle>
            {conversations.length > 0 && <PushPermissionCard />}
            <RefusedMessageRows isConversationIncluded={isUnlisted} />
            {isListComplete && <DraftRows isConversationIncluded={isUnlisted} />}
          </>
        }
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            title={t('chat.list.emptyTitle')}
            message={t('chat.list.emptyMessage')}
          >
            <Button label={t('chat.list.start')} onPress={openNewConversation} />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
