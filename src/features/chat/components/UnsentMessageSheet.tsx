import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useMutation } from '@/hooks/useMutation';
import { showToast } from '@/lib/overlays/toast';
import { useMember } from '@/lib/session/sessionStore';

import type { OutboxEntry } from '../core/outboxEntry';
import { confirmMessageDiscard, retryMessage } from '../services/outboxActions';
import { getOutbox } from '../store/outboxStore';
import { MessageSheetFrame } from './MessageSheetFrame';

export function UnsentMessageSheet({
  entry,
  onClose,
}: {
  entry: OutboxEntry;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const memberId = useMember().id;
  const discarding = useMutation(
    async () => {
      if (!(await confirmMessageDiscard())) return;
      onClose();
      if (!getOutbox(memberId).discardEntry(entry)) showToast(t('chat.unsent.inFlight'), 'error');
    },
    { allowsOffline: true },
  );

  return (
    <MessageSheetFrame
      title={t('chat.notSent')}
      body={entry.body}
      warning={
        entry.status === 'refused'
          ? (entry.refusalMessage ?? t('chat.unsent.refused'))
          : t('chat.unsent.waiting')
      }
      onClose={onClose}
    >
      <ListRow
        icon={RotateCw}
        title={t('common.retry')}
        hasChevron={false}
        onPress={() => {
          onClose();
          retryMessage(memberId, entry);
        }}
      />
      <ListRow
        icon={Trash}
        tone="error"
        title={t('chat.unsent.discard')}
        hasChevron={false}
        onPress={discarding.runMutation}
      />
    </MessageSheetFrame>
  );
}
