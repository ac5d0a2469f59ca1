import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { DocumentLoader } from '@/components/DocumentLoader';
import { EmptyState } from '@/components/EmptyState';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Hint, Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import { memberCollection } from '@domain/members/member';
import {
  reportCollection,
  RESOLVED_REPORT_RETENTION_DAYS,
  type ContentReport,
} from '@domain/moderation/report';

import { EvidenceCard } from '../components/EvidenceCard';
import { ReportActions } from '../components/ReportActions';
import { ReportSummary } from '../components/ReportSummary';
import { useMemberRowProps } from '../core/useMemberRowProps';

/** Opens the admin's view of a member, whose email address tells two members of one name apart. */
function MemberRecordRow({
  memberId,
  ...rowProps
}: Pick<ListRowProps, 'subtitle' | 'trailing'> & { memberId: string | null }): ReactNode {
  return (
    <ListRow
      {...useMemberRowProps(memberId)}
      {...rowProps}
      onPress={memberId === null ? undefined : () => openScreen('MemberDetail', { memberId })}
    />
  );
}

function ReportedMemberRow({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const isSuspended = useCachedDocument(memberCollection, memberId).value?.status === 'suspended';
  return (
    <MemberRecordRow
      memberId={memberId}
      subtitle={t('moderation.review.reportedMember')}
      trailing={isSuspended && <Badge label={t('moderation.review.suspended')} tone="error" />}
    />
  );
}

function ReportDetail({ report }: { report: ContentReport }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { reportedMemberId, evidence, resolvedBy, resolvedAt } = report;
  const isAboutViewer = useMember().id === reportedMemberId;
  const isOpen = report.status === 'open';
  return (
    <StackScreen
      title={t('moderation.review.title')}
      footer={isOpen && !isAboutViewer && <ReportActions report={report} />}
    >
      <ScrollContent>
        <ReportSummary report={report} />
        {isOpen && isAboutViewer && <Notice tone="warning" message={t('refusals.self_resolution')} />}
        <Section title={t('moderation.review.evidence')}>
          {evidence !== null && <EvidenceCard evidence={evidence} />}
          <Hint
            icon={Info}
            message={t(`moderation.review.${evidence === null ? 'evidenceErased' : 'evidenceHint'}`)}
          />
        </Section>
        {report.details !== '' && !isAboutViewer && (
          <Section title={t('moderation.review.details')}>
            <AppText color="textSecondary" selectable>
              {report.details}
            </AppText>
          </Section>
        )}
        <Section title={t('moderation.review.people')}>
          <RowGroup>
            {reportedMemberId !== null && <ReportedMemberRow memberId={reportedMemberId} />}
            {!isAboutViewer && (
              <MemberRecordRow memberId={report.reporterId} subtitle={t('moderation.review.reporter')} />
            )}
            {resolvedBy !== null && resolvedAt !== null && (
              <MemberRecordRow
                memberId={resolvedBy}
                subtitle={t('moderation.review.resolver', { date: formatDate(resolvedAt, 'dateWithYear') })}
              />
            )}
          </RowGroup>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}

export function ReportDetailScreen({ params }: ScreenProps<'ReportDetail'>): ReactNode {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collection={reportCollection}
      documentId={params.reportId}
      title={t('moderation.review.title')}
      notFoundState={
        <EmptyState
          icon={ShieldCheck}
          title={t('moderation.notFound.title')}
          message={t('moderation.notFound.message', { days: RESOLVED_REPORT_RETENTION_DAYS })}
        />
      }
    >
      {(report) => <ReportDetail report={report} />}
    </DocumentLoader>
  );
}
