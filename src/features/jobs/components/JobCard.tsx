import Laptop from 'lucide-react-native/icons/laptop';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { cacheDocument } from '@/hooks/useCachedDocument';
import { openScreen } from '@/lib/routes/navigation';
import { getJobState, jobCollection, type Job } from '@domain/jobs/job';
import { DAY_MS } from '@domain/time/durations';

import { CompanyMonogram } from './CompanyMonogram';

const STATE_TONES = { open: 'success', closed: 'neutral', expired: 'warning', removed: 'error' } as const;

interface JobCardProps {
  job: Job;
  now: Date;
  /** Shows the job's state in place of its age. */
  showsState: boolean;
}

export const JobCard = memo(function JobCard({ job, now, showsState }: JobCardProps): ReactNode {
  const { t } = useTranslation();
  const state = getJobState(job, now);
  const ageDays = Math.floor((now.getTime() - job.postedAt.getTime()) / DAY_MS);
  const isNew = ageDays < 1;

  function openJob(): void {
    cacheDocument(jobCollection, job.id, job);
    openScreen('JobDetail', { jobId: job.id });
  }

  return (
    <Touchable onPress={openJob}>
      <Card>
        <Row gap="md">
          <CompanyMonogram company={job.company} />
          <Column gap="none" isFilling>
            <AppText variant="heading" numberOfLines={2}>
              {job.title}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {job.company}
            </AppText>
          </Column>
        </Row>
        <Row>
          <Row isFilling isWrapping>
            {job.location !== '' && <Badge label={job.location} icon={MapPin} />}
            {job.remote && <Badge label={t('jobs.remote')} icon={Laptop} tone="accent" />}
          </Row>
          {showsState ? (
            <Badge label={t(`jobs.states.${state}`)} tone={STATE_TONES[state]} />
          ) : (
            <AppText variant={isNew ? 'smallStrong' : 'small'} color={isNew ? 'success' : 'textMuted'}>
              {isNew ? t('jobs.age.today') : t('jobs.age.days', { count: ageDays })}
            </AppText>
          )}
        </Row>
      </Card>
    </Touchable>
  );
});
