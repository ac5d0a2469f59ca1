import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Laptop from 'lucide-react-native/icons/laptop';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { CoverCard } from '@/components/CoverCard';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { MemberRow, RemovalButton, ReportButton } from '@/features/moderation';
import { useFormatters } from '@/hooks/useFormatters';
import { callFunction } from '@/lib/backend/callFunction';
import { showToast } from '@/lib/overlays/toast';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import { removeJobContract } from '@domain/jobs/contracts';
import type { Job, JobState } from '@domain/jobs/job';
import { appendReason } from '@domain/moderation/reasonText';

import { ApplyAction, PosterAction } from '../components/JobActions';
import { JobLoader } from '../components/JobLoader';

function JobDetail({ job, state }: { job: Job; state: JobState }): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDate } = useFormatters();
  const member = useMember();
  const isPoster = job.posterId === member.id;
  const isOpen = state === 'open';
  const isRemoved = state === 'removed';
  const canEdit = isPoster && !isRemoved;
  const canApply = !isPoster && isOpen;

  async function removeJob(reason: string | null): Promise<void> {
    await callFunction(removeJobContract, { jobId: job.id, reason });
    showToast(t('jobs.removed'));
  }

  return (
    <StackScreen
      title={t('jobs.detail.title')}
      headerActions={
        canEdit ? (
          <IconButton
            icon={Pencil}
            label={t('jobs.form.editTitle')}
            onPress={() => openScreen('JobForm', { jobId: job.id })}
          />
        ) : (
          canApply && <ReportButton target={{ targetType: 'job', targetId: job.id }} />
        )
      }
      footer={
        canEdit ? <PosterAction jobId={job.id} isOpen={isOpen} /> : canApply && <ApplyAction job={job} />
      }
    >
      <ScrollContent>
        {!isOpen && (
          <Notice
            tone={isRemoved ? 'error' : 'warning'}
            icon={EyeOff}
            message={appendReason(
              t(`jobs.detail.notices.${job.isWithheld ? 'withheld' : state}`),
              job.statusReason,
              locale,
            )}
          />
        )}
        <CoverCard seed={job.company} title={job.title} subtitle={job.company} />
        <RowGroup>
          {job.location === '' ? (
            <ListRow icon={Laptop} title={t('jobs.remote')} subtitle={t('jobs.form.remoteHint')} />
          ) : (
            <ListRow
              icon={MapPin}
              title={job.location}
              subtitle={t(job.remote ? 'jobs.detail.remoteFriendly' : 'jobs.detail.onSite')}
            />
          )}
          <ListRow
            icon={CalendarClock}
            title={t('jobs.detail.postedOn', { date: formatDate(job.postedAt, 'dateWithYear') })}
            subtitle={
              isOpen
                ? t('jobs.detail.openUntil', { date: formatDate(job.expiresAt, 'dateWithYear') })
                : undefined
            }
          />
          {!canApply && <ListRow icon={Send} title={t('jobs.detail.applyTo')} subtitle={job.applyContact} />}
        </RowGroup>
        <Section title={t('jobs.detail.about')}>
          <AppText color="textSecondary" selectable>
            {job.description}
          </AppText>
        </Section>
        <Section title={t('jobs.detail.postedBy')}>
          <RowGroup>
            <MemberRow memberId={job.posterId} />
          </RowGroup>
        </Section>
        {member.role === 'admin' && !isPoster && !isRemoved && (
          <RemovalButton targetType="job" onConfirm={removeJob} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function JobDetailScreen({ params }: ScreenProps<'JobDetail'>): ReactNode {
  return <JobLoader jobId={params.jobId}>{(job, state) => <JobDetail job={job} state={state} />}</JobLoader>;
}
