import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useMutation } from '@/hooks/useMutation';

import { formatExcerpt } from '../core/formatExcerpt';
import { confirmMessageDiscard } from '../services/outboxActions';
import { discardDraft, useDraft, useDraftConversationIds } from '../store/drafts';
import { MessageSheetFrame } from './MessageSheetFrame';

function DraftRow({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const body = useDraft(conversationId).text.trim();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const discarding = useMutation(
    async () => {
      if (await confirmMessageDiscard()) await discardDraft(conversationId);
    },
    { allowsOffline: true },
  );
  return (
    <>
      <ListRow
        icon={Pencil}
        title={t('chat.list.draft')}
        subtitle={formatExcerpt(body)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MessageSheetFrame
          title={t('chat.list.draft')}
          body={body}
          warning={t('chat.unsent.readOnly')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListRow
            icon={Trash}
            tone="error"
            title={t('chat.unsent.discard')}
            hasChevron={false}
            onPress={discarding.runMutation}
          />
        </MessageSheetFrame>
      )}
    </>
  );
}

/** Offers to copy or discard the drafts of conversations that have no composer. */
export function DraftRows({
  isConversationIncluded,
}: {
  isConversationIncluded: (conversationId: string) => boolean;
}): ReactNode {
  const conversationIds = useDraftConversationIds().filter(isConversationIncluded);
  return (
    <RowGroup>
      {conversationIds.map((id) => (
        <DraftRow key={id} conversationId={id} />
      ))}
    </RowGroup>
  );
}
