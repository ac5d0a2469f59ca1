import Ban from 'lucide-react-native/icons/ban';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { Hint } from '@/components/Notice';
import { colors, spacing } from '@/constants/theme';
import { isReadOnly, type Conversation } from '@domain/chat/conversation';

import { Composer } from './Composer';
import { DraftRows } from './DraftRows';

interface ThreadFooterProps {
  conversation: Conversation;
  /** The other member of a private conversation, if she is blocked. */
  blockedPeerId: string | null;
  onSend: () => void;
  onOpenMember: (memberId: string) => void;
}

/** The composer, or the reason why she cannot write. */
export function ThreadFooter({
  conversation,
  blockedPeerId,
  onSend,
  onOpenMember,
}: ThreadFooterProps): ReactNode {
  const { t } = useTranslation();
  if (blockedPeerId === null && !isReadOnly(conversation)) {
    return (
      <Column style={styles.footer}>
        <Composer conversationId={conversation.id} onSend={onSend} />
      </Column>
    );
  }
  return (
    <Column style={styles.footer}>
      <DraftRows isConversationIncluded={(id) => id === conversation.id} />
      {blockedPeerId === null ? (
        <Hint icon={Lock} message={t(`chat.thread.readOnly.${conversation.kind}`)} />
      ) : (
        <>
          <Hint icon={Ban} message={t('chat.thread.blocked')} />
          <Button
            label={t('chat.thread.manageBlock')}
            variant="secondary"
            onPress={() => onOpenMember(blockedPeerId)}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
