import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Hint } from '@/components/Notice';
import { colors, spacing } from '@/constants/theme';
import { useBlockedMemberIds } from '@/features/moderation';
import { isReadOnly, type Conversation } from '@domain/chat/conversation';

import { useConversationIdentity } from '../core/useIdentity';
import { Composer } from './Composer';

interface ThreadFooterProps {
  conversation: Conversation;
  onSend: () => void;
  onOpenMember: (memberId: string) => void;
}

/** The composer, or the reason why she cannot write. */
export function ThreadFooter({ conversation, onSend, onOpenMember }: ThreadFooterProps): ReactNode {
  const { t } = useTranslation();
  const { peerId } = useConversationIdentity(conversation);
  const blockedMemberIds = useBlockedMemberIds();

  function renderContent(): ReactNode {
    if (peerId !== null && blockedMemberIds.has(peerId)) {
      return (
        <>
          <Hint icon={Ban} message={t('chat.thread.blocked')} />
          <Button
            label={t('chat.thread.manageBlock')}
            variant="secondary"
            onPress={() => onOpenMember(peerId)}
          />
        </>
      );
    }
    if (isReadOnly(conversation))
      return <Hint icon={Lock} message={t(`chat.thread.readOnly.${conversation.kind}`)} />;
    return <Composer conversationId={conversation.id} onSend={onSend} />;
  }

  return <Column style={styles.footer}>{renderContent()}</Column>;
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
