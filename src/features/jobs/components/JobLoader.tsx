import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DocumentLoader } from '@/components/DocumentLoader';
import { EmptyState } from '@/components/EmptyState';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { openTab } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import { getJobState, jobCollection, type Job, type JobState } from '@domain/jobs/job';

/** Only its poster and admins see a job that is not open. */
export function JobLoader({
  jobId,
  children,
}: {
  jobId: string;
  children: (job: Job, state: JobState) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const now = useCurrentTime();
  return (
    <DocumentLoader
      collection={jobCollection}
      documentId={jobId}
      title={t('jobs.detail.title')}
      isVisible={(job) =>
        getJobState(job, now) === 'open' || job.posterId === member.id || member.role === 'admin'
      }
      notFoundState={
        <EmptyState
          icon={BriefcaseBusiness}
          title={t('jobs.notFound.title')}
          message={t('jobs.notFound.message')}
        >
          <Button
            label={t('jobs.browse')}
            variant="secondary"
            onPress={() => openTab('Community', { segment: 'jobs' })}
          />
        </EmptyState>
      }
    >
      {(job) => children(job, getJobState(job, now))}
    </DocumentLoader>
  );
}
