import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { useMember } from '@/lib/session/sessionStore';
import { deleteMessageContract } from '@domain/chat/contracts';
import type { Message } from '@domain/chat/message';

import type { ThreadOverlay } from '../core/threadOverlay';
import { useMemberIdentity } from '../core/useIdentity';
import { MessageSheetFrame } from './MessageSheetFrame';

interface SentMessageSheetProps {
  message: Pick<Message, 'id' | 'conversationId' | 'senderId' | 'body'>;
  onChangeOverlay: (overlay: ThreadOverlay | null) => void;
}

export function SentMessageSheet({ message, onChangeOverlay }: SentMessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id: messageId, conversationId, senderId, body } = message;
  const isOwn = useMember().id === senderId;
  const sender = useMemberIdentity(isOwn ? null : senderId);
  const deletion = useMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('chat.message.deleteTitle'),
      message: t('chat.message.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(deleteMessageContract, { conversationId, messageId });
    onChangeOverlay(null);
  });

  return (
    <MessageSheetFrame
      title={isOwn ? t('chat.message.ownTitle') : sender.name}
      body={body}
      onClose={() => onChangeOverlay(null)}
    >
      {isOwn ? (
        <ListRow
          icon={Trash}
          tone="error"
          title={t('chat.message.delete')}
          hasChevron={false}
          isDisabled={deletion.isDisabled}
          onPress={deletion.runMutation}
        />
      ) : (
        <>
          <ListRow
            icon={UserRound}
            title={t('chat.viewProfile')}
            subtitle={t('chat.viewProfileHint')}
            onPress={() => onChangeOverlay({ type: 'member', memberId: senderId })}
          />
          <ListRow
            icon={Flag}
            tone="error"
            title={t('chat.message.report')}
            onPress={() => onChangeOverlay({ type: 'report', messageId })}
          />
        </>
      )}
    </MessageSheetFrame>
  );
}
