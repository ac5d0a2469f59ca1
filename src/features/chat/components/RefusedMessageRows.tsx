import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useStoredValue } from '@/lib/storage/storedValue';

import { formatExcerpt } from '../core/formatExcerpt';
import { outboxEntries } from '../store/outboxStore';
import { UnsentMessageSheet } from './UnsentMessageSheet';

/** Keeps refused messages within reach when their thread is not, as after her removal from a group. */
export function RefusedMessageRows({
  isConversationIncluded,
}: {
  isConversationIncluded: (conversationId: string) => boolean;
}): ReactNode {
  const { t } = useTranslation();
  const [selectedMessageId, setSelectedMessageId] = useState<string | null>(null);
  const entries = useStoredValue(outboxEntries).filter(
    ({ status, conversationId }) => status === 'refused' && isConversationIncluded(conversationId),
  );
  const selectedEntry = entries.find(({ clientMessageId }) => clientMessageId === selectedMessageId);
  return (
    <>
      <RowGroup>
        {entries.map(({ clientMessageId, body }) => (
          <ListRow
            key={clientMessageId}
            icon={CircleAlert}
            tone="error"
            title={t('chat.notSent')}
            subtitle={formatExcerpt(body)}
            onPress={() => setSelectedMessageId(clientMessageId)}
          />
        ))}
      </RowGroup>
      {selectedEntry && (
        <UnsentMessageSheet entry={selectedEntry} onClose={() => setSelectedMessageId(null)} />
      )}
    </>
  );
}
