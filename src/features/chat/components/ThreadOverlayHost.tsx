import type { ReactNode } from 'react';

import { ImageViewer } from '@/features/media';
import { MemberSheet, ReportSheet } from '@/features/moderation';

import type { ThreadOverlay } from '../core/threadOverlay';
import type { ThreadRow } from '../core/threadRows';
import { SentMessageSheet } from './SentMessageSheet';
import { UnsentMessageSheet } from './UnsentMessageSheet';

interface ThreadOverlayHostProps {
  conversationId: string;
  rows: readonly ThreadRow[];
  overlay: ThreadOverlay;
  onChangeOverlay: (overlay: ThreadOverlay | null) => void;
}

export function ThreadOverlayHost({
  conversationId,
  rows,
  overlay,
  onChangeOverlay,
}: ThreadOverlayHostProps): ReactNode {
  const closeOverlay = (): void => onChangeOverlay(null);
  if (overlay.type === 'image') return <ImageViewer url={overlay.imageUrl} onClose={closeOverlay} />;
  if (overlay.type === 'member') return <MemberSheet memberId={overlay.memberId} onClose={closeOverlay} />;
  if (overlay.type === 'report') {
    return (
      <ReportSheet
        target={{ targetType: 'message', targetId: overlay.messageId, conversationId }}
        onClose={closeOverlay}
      />
    );
  }

  // Looked up at each render, because the message can be sent or deleted while its sheet is open.
  const row = rows.find(({ key }) => key === overlay.messageKey);
  if (row?.type !== 'message' || row.message.status === 'deleted') return null;
  const { messageId, outboxEntry, senderId, body } = row.message;
  if (outboxEntry !== null) return <UnsentMessageSheet entry={outboxEntry} onClose={closeOverlay} />;
  if (messageId === null) return null;
  return (
    <SentMessageSheet
      message={{ id: messageId, conversationId, senderId, body }}
      onChangeOverlay={onChangeOverlay}
    />
  );
}
