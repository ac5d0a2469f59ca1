import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { QueryList } from '@/components/QueryList';
import { StackScreen } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { cacheDocument } from '@/hooks/useCachedDocument';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { openScreen } from '@/lib/routes/navigation';
import { buildReportsQuery } from '@domain/moderation/queries';
import {
  REPORT_STATUSES,
  reportCollection,
  RESOLVED_REPORT_RETENTION_DAYS,
  type ContentReport,
  type ReportStatus,
} from '@domain/moderation/report';

import { ReportSummary } from '../components/ReportSummary';

function ReportCard({ report }: { report: ContentReport }): ReactNode {
  const { t } = useTranslation();
  const { evidence } = report;
  const excerpt = evidence && (evidence.title ?? (evidence.body || t('moderation.review.image')));

  function openReport(): void {
    cacheDocument(reportCollection, report.id, report);
    openScreen('ReportDetail', { reportId: report.id });
  }

  return (
    <Touchable onPress={openReport}>
      <Card>
        <ReportSummary report={report} />
        <AppText color="textSecondary" numberOfLines={2}>
          {excerpt ?? t('moderation.review.evidenceErased')}
        </AppText>
      </Card>
    </Touchable>
  );
}

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ReportStatus>('open');
  return (
    <StackScreen title={t('moderation.queue.title')}>
      <QueryList
        result={useCachedQuery(buildReportsQuery(status), `reportList/${status}`)}
        renderItem={(report) => <ReportCard report={report} />}
        header={
          <ChipGroup
            options={REPORT_STATUSES.map((value) => ({
              value,
              label: t(`moderation.queue.filters.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t(`moderation.queue.empty.${status}.title`)}
            message={t(`moderation.queue.empty.${status}.message`, { days: RESOLVED_REPORT_RETENTION_DAYS })}
          />
        }
      />
    </StackScreen>
  );
}
