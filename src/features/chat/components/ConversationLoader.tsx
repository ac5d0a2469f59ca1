import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DocumentLoader } from '@/components/DocumentLoader';
import { EmptyState } from '@/components/EmptyState';
import { openTab } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import { conversationCollection, type Conversation } from '@domain/chat/conversation';

import { DraftRows } from './DraftRows';
import { RefusedMessageRows } from './RefusedMessageRows';

interface ConversationLoaderProps {
  conversationId: string;
  children: (conversation: Conversation) => ReactNode;
}

/** Renders `children` for a conversation that she takes part in, and otherwise a whole screen that says why not. */
export function ConversationLoader({ conversationId, children }: ConversationLoaderProps): ReactNode {
  const { t } = useTranslation();
  const memberId = useMember().id;
  return (
    <DocumentLoader
      collection={conversationCollection}
      documentId={conversationId}
      title={t('common.tabs.Chat')}
      isVisible={({ participantIds }) => participantIds.includes(memberId)}
      notFoundState={
        <>
          <EmptyState
            icon={MessageCircleOff}
            title={t('chat.unavailable.title')}
            message={t('chat.unavailable.message')}
          >
            <Button
              label={t('chat.unavailable.action')}
              variant="secondary"
              onPress={() => openTab('Chat')}
            />
          </EmptyState>
          <RefusedMessageRows isConversationIncluded={(id) => id === conversationId} />
          <DraftRows isConversationIncluded={(id) => id === conversationId} />
        </>
      }
    >
      {children}
    </DocumentLoader>
  );
}
