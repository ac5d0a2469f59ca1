import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { MutationButton } from '@/components/MutationButton';
import { Hint } from '@/components/Notice';
import { QueryList } from '@/components/QueryList';
import { StackScreen } from '@/components/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import { useMutation } from '@/hooks/useMutation';
import type { Block } from '@domain/moderation/block';

import { useBlocks } from '../core/useBlocks';
import { useMemberRowProps } from '../core/useMemberRowProps';
import { confirmBlockChange } from '../services/blockActions';

function BlockCard({ block: { blockedMemberId, createdAt } }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const memberProps = useMemberRowProps(blockedMemberId);
  const unblocking = useMutation(() => confirmBlockChange('unblock', blockedMemberId, memberProps.title));
  return (
    <RowGroup>
      <ListRow
        {...memberProps}
        subtitle={formatDate(createdAt, 'dateWithYear')}
        trailing={
          <MutationButton
            mutation={unblocking}
            label={t('moderation.unblock.action')}
            aria-label={t('moderation.unblock.label', { name: memberProps.title })}
            variant="secondary"
            isCompact
          />
        }
      />
    </RowGroup>
  );
}

export function BlockedMembersScreen(): ReactNode {
  const { t } = useTranslation();
  const blocks = useBlocks();
  return (
    <StackScreen title={t('moderation.blocked.title')}>
      <QueryList
        result={blocks}
        header={blocks.items.length > 0 && <Hint icon={ShieldCheck} message={t('moderation.blocked.hint')} />}
        renderItem={(block) => <BlockCard key={block.id} block={block} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('moderation.blocked.emptyTitle')}
            message={t('moderation.blocked.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
