import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { buildTargetAuditQuery } from '@domain/audit/queries';

import { AuditRow } from './AuditRow';

export function MemberHistory({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const { items, errorMessage, hasMore, loadMore } = useCachedQuery(buildTargetAuditQuery(memberId), null);
  if (items.length === 0) return <Notice message={errorMessage} tone="warning" />;
  return (
    <Section title={t('admin.member.history')}>
      <RowGroup>
        {items.map((entry) => (
          <AuditRow key={entry.id} entry={entry} showsTarget={false} />
        ))}
      </RowGroup>
      {hasMore && <Button label={t('common.showMore')} variant="text" onPress={loadMore} />}
    </Section>
  );
}
