import type { FlashListRef } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Column, layoutStyles } from '@/components/Layout';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useBlockedMemberIds } from '@/features/moderation';
import { useSuppressedConversation } from '@/features/notifications';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import { KeyboardInsetView } from '@/platform/keyboard';
import { isReadOnly, type Conversation } from '@domain/chat/conversation';

import { ConversationLoader } from '../components/ConversationLoader';
import { MessageList } from '../components/MessageList';
import { ThreadFooter } from '../components/ThreadFooter';
import { ThreadOverlayHost } from '../components/ThreadOverlayHost';
import type { ThreadOverlay } from '../core/threadOverlay';
import { buildThreadRows, type ThreadRow } from '../core/threadRows';
import { useConversationIdentity } from '../core/useIdentity';
import { useMessageHistory } from '../core/useMessageHistory';
import { useOutgoingMessages } from '../core/useOutgoingMessages';
import { useReadState } from '../core/useReadState';
import type { MessageHistory } from '../services/MessageFeed';

const EMPTY_HISTORY: MessageHistory = { messages: [], hasOlderMessages: false, historyKey: '' };

function Thread({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const conversationId = conversation.id;
  const isGroup = conversation.kind === 'group';
  const memberId = useMember().id;
  const timeZone = useFormatters().deviceTimeZone;
  const { name, isVip, peerId } = useConversationIdentity(conversation);
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [overlay, setOverlay] = useState<ThreadOverlay | null>(null);
  useSuppressedConversation(conversationId);

  const { value: history = EMPTY_HISTORY, olderPageLoad, ...loadState } = useMessageHistory(conversationId);
  const outgoingMessages = useOutgoingMessages(conversationId, history.messages);
  const unreadRange = useReadState(conversationId, loadState.isLive ? history.messages : null);
  const blockedMemberIds = useBlockedMemberIds();
  const { rows, firstUnreadIndex } = useMemo(
    () => buildThreadRows({ memberId, history, outgoingMessages, blockedMemberIds, unreadRange, timeZone }),
    [memberId, history, outgoingMessages, blockedMemberIds, unreadRange, timeZone],
  );
  const blockedPeerId = peerId !== null && blockedMemberIds.has(peerId) ? peerId : null;
  const canWrite = blockedPeerId === null && !isReadOnly(conversation);
  const hasRows = rows.length > 0 || history.hasOlderMessages;
  const privateSubtitle = isVip ? t('chat.thread.vipMember') : undefined;

  return (
    <StackScreen
      title={name}
      subtitle={
        isGroup ? t('chat.memberCount', { count: conversation.participantIds.length }) : privateSubtitle
      }
      offlineDetail={t('chat.offlineDetail')}
      headerActions={
        <IconButton
          icon={Ellipsis}
          label={t(`chat.details.title.${conversation.kind}`)}
          onPress={() => openScreen('ConversationDetails', { conversationId })}
        />
      }
    >
      <KeyboardInsetView style={layoutStyles.fill}>
        {hasRows && loadState.errorMessage !== null && (
          <Column gap="sm" style={styles.loadFailure}>
            <Notice tone="warning" message={loadState.errorMessage} />
            <Button label={t('common.retry')} variant="secondary" onPress={loadState.retryLoad} />
          </Column>
        )}
        {hasRows ? (
          <MessageList
            // FlashList applies its initial position only when it mounts.
            key={`${history.historyKey}/${firstUnreadIndex !== null}`}
            listRef={listRef}
            rows={rows}
            initialRowIndex={firstUnreadIndex}
            isGroup={isGroup}
            hasOlderMessages={history.hasOlderMessages}
            olderPageLoad={olderPageLoad}
            onOpenOverlay={setOverlay}
          />
        ) : (
          <ScrollContent>
            <LoadPlaceholder state={loadState} />
            {loadState.status === 'ready' && canWrite && (
              <EmptyState
                icon={MessageCircleHeart}
                title={t('chat.thread.emptyTitle')}
                message={t('chat.thread.emptyMessage')}
              />
            )}
          </ScrollContent>
        )}
        <ThreadFooter
          conversation={conversation}
          blockedPeerId={blockedPeerId}
          onSend={() => listRef.current?.scrollToEnd({ animated: false })}
          onOpenMember={(id) => setOverlay({ type: 'member', memberId: id })}
        />
      </KeyboardInsetView>
      {overlay !== null && (
        <ThreadOverlayHost
          conversationId={conversationId}
          rows={rows}
          overlay={overlay}
          onChangeOverlay={setOverlay}
        />
      )}
    </StackScreen>
  );
}

export function ThreadScreen({ params: { conversationId } }: ScreenProps<'Thread'>): ReactNode {
  return (
    <ConversationLoader conversationId={conversationId}>
      {(conversation) => <Thread key={conversation.id} conversation={conversation} />}
    </ConversationLoader>
  );
}

const styles = StyleSheet.create({ loadFailure: { padding: spacing.lg } });
