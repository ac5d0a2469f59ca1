import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryList } from '@/components/QueryList';
import { StackScreen } from '@/components/Screen';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { openScreen } from '@/lib/routes/navigation';
import { isMemberAction, type AuditEntry } from '@domain/audit/auditEntry';
import { buildAuditLogQuery } from '@domain/audit/queries';
import { memberCollection } from '@domain/members/member';

import { AuditRow } from '../components/AuditRow';

/** A declined applicant has no profile, so her name comes from her member document. */
function DeclinedApplicantRow({ entry, onPress }: { entry: AuditEntry; onPress: () => void }): ReactNode {
  const applicant = useCachedDocument(memberCollection, entry.targetId).value;
  return <AuditRow entry={{ ...entry, targetLabel: applicant?.firstName ?? null }} onPress={onPress} />;
}

function renderEntry(entry: AuditEntry): ReactNode {
  if (!isMemberAction(entry.action)) return <AuditRow entry={entry} />;
  const MemberRow = entry.action === 'member_declined' ? DeclinedApplicantRow : AuditRow;
  return <MemberRow entry={entry} onPress={() => openScreen('MemberDetail', { memberId: entry.targetId })} />;
}

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('admin.audit.title')}>
      <QueryList
        result={useCachedQuery(buildAuditLogQuery(), 'auditLog')}
        renderItem={(entry) => <RowGroup>{renderEntry(entry)}</RowGroup>}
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
