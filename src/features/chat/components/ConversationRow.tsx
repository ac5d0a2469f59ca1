import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CountBadge, VipBadge } from '@/components/Badge';
import { cardStyles } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, layoutStyles, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { cacheDocument } from '@/hooks/useCachedDocument';
import { openScreen } from '@/lib/routes/navigation';
import { conversationCollection, type Conversation } from '@domain/chat/conversation';

import { useDayFormatter } from '../core/useDayFormatter';
import { useConversationIdentity } from '../core/useIdentity';
import { ConversationAvatar } from './ConversationAvatar';
import { ConversationPreview } from './ConversationPreview';

interface ConversationRowProps {
  conversation: Conversation;
  blockedMemberIds: ReadonlySet<string>;
  unreadCount: number;
  isMuted: boolean;
}

export function ConversationRow({
  conversation,
  blockedMemberIds,
  unreadCount,
  isMuted,
}: ConversationRowProps): ReactNode {
  const { t } = useTranslation();
  const formatDay = useDayFormatter();
  const { name, isVip } = useConversationIdentity(conversation);
  const isUnread = unreadCount > 0;

  function openThread(): void {
    cacheDocument(conversationCollection, conversation.id, conversation);
    openScreen('Thread', { conversationId: conversation.id });
  }

  return (
    <Touchable onPress={openThread} style={[cardStyles.frame, styles.row]}>
      <ConversationAvatar conversation={conversation} size={46} />
      <Column gap="xs" isFilling>
        <Row>
          <Row isFilling>
            <AppText variant="bodyStrong" numberOfLines={1} style={layoutStyles.shrink}>
              {name}
            </AppText>
            {isVip && <VipBadge />}
          </Row>
          <AppText variant="small" color={isUnread && !isMuted ? 'accent' : 'textMuted'}>
            {formatDay(conversation.lastActivityAt, 'list')}
          </AppText>
        </Row>
        <Row>
          <ConversationPreview
            conversation={conversation}
            blockedMemberIds={blockedMemberIds}
            isUnread={isUnread}
          />
          {isMuted && (
            <View role="img" aria-label={t('chat.list.muted')}>
              <Icon icon={BellOff} size={15} color="textMuted" />
            </View>
          )}
          {isUnread && (
            <View role="img" aria-label={t('chat.list.unreadCount', { count: unreadCount })}>
              <CountBadge count={unreadCount} tone={isMuted ? 'neutral' : 'gold'} />
            </View>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
