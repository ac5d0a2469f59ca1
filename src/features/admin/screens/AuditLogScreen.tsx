import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryList } from '@/components/QueryList';
import { StackScreen } from '@/components/Screen';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { openScreen } from '@/lib/routes/navigation';
import { isMemberAction } from '@domain/audit/auditEntry';
import { buildAuditLogQuery } from '@domain/audit/queries';

import { AuditRow } from '../components/AuditRow';

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('admin.audit.title')}>
      <QueryList
        result={useCachedQuery(buildAuditLogQuery(), 'auditLog')}
        renderItem={(entry) => (
          <RowGroup>
            <AuditRow
              entry={entry}
              onPress={
                isMemberAction(entry.action)
                  ? () => openScreen('MemberDetail', { memberId: entry.targetId })
                  : undefined
              }
            />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title={t('admin.audit.emptyTitle')}
            message={t('admin.audit.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
