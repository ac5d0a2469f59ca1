import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/Layout';
import type { ColorName } from '@/constants/theme';
import { useIsOffline } from '@/lib/connection';
import { useMember } from '@/lib/session/sessionStore';
import { useStoredValue } from '@/lib/storage/storedValue';
import type { Conversation } from '@domain/chat/conversation';

import { useMemberIdentity } from '../core/useIdentity';
import { useDraft } from '../store/drafts';
import { outboxEntries } from '../store/outboxStore';

interface PreviewContent {
  prefix?: string;
  prefixColor?: ColorName;
  text: string;
}

function usePreviewContent(
  { id, kind, lastMessage }: Conversation,
  blockedMemberIds: ReadonlySet<string>,
): PreviewContent {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isOwnMessage = useMember().id === lastMessage?.senderId;
  const draft = useDraft(id);
  const draftText = draft.text.trim() || (draft.image === null ? '' : t('chat.photo'));
  const outboxEntry = useStoredValue(outboxEntries).findLast(({ conversationId }) => conversationId === id);
  const namedSenderId = kind === 'group' && !isOwnMessage ? (lastMessage?.senderId ?? null) : null;
  const sender = useMemberIdentity(namedSenderId);

  if (outboxEntry !== undefined) {
    const text = outboxEntry.body || t('chat.photo');
    const isSending = outboxEntry.status === 'queued' && !isOffline;
    return isSending
      ? { prefix: t('chat.you'), text }
      : { prefix: t('chat.notSent'), prefixColor: 'error', text };
  }
  if (draftText !== '') return { prefix: t('chat.list.draft'), prefixColor: 'accent', text: draftText };
  if (lastMessage === null) return { text: t('chat.list.noMessages') };
  if (blockedMemberIds.has(lastMessage.senderId)) return { text: t('chat.list.hiddenMessage') };
  if (lastMessage.isDeleted) return { text: t('chat.message.deleted') };
  const text = lastMessage.text || t('chat.photo');
  if (isOwnMessage) return { prefix: t('chat.you'), text };
  return namedSenderId === null ? { text } : { prefix: sender.name, text };
}

export function ConversationPreview({
  conversation,
  blockedMemberIds,
  isUnread,
}: {
  conversation: Conversation;
  blockedMemberIds: ReadonlySet<string>;
  isUnread: boolean;
}): ReactNode {
  const color = isUnread ? 'textPrimary' : 'textMuted';
  const { prefix, prefixColor = color, text } = usePreviewContent(conversation, blockedMemberIds);
  return (
    <AppText variant="caption" color={color} numberOfLines={1} style={layoutStyles.fill}>
      {prefix !== undefined && (
        <AppText variant="caption" color={prefixColor}>
          {`${prefix}: `}
        </AppText>
      )}
      {text}
    </AppText>
  );
}
