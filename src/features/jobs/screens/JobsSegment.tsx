import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { Column, Row } from '@/components/Layout';
import { QueryList } from '@/components/QueryList';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSearchQuery } from '@/hooks/useSearchQuery';
import { useIsOffline } from '@/lib/connection';
import { openScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import { getJobState, JOB_LIFETIME_DAYS } from '@domain/jobs/job';
import { buildOpenJobsQuery, buildOwnJobsQuery } from '@domain/jobs/queries';
import { HOUR_MS } from '@domain/time/durations';

import { JobCard } from '../components/JobCard';

const JOB_FILTERS = ['all', 'remote', 'own'] as const;

export function JobsSegment({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof JOB_FILTERS)[number]>('all');
  const member = useMember();
  const isOffline = useIsOffline();
  const now = useCurrentTime();
  const queryTime = useCurrentTime(HOUR_MS);
  const showsOwnJobs = filter === 'own';
  const query = showsOwnJobs
    ? buildOwnJobsQuery(member.id)
    : buildOpenJobsQuery(filter === 'remote', queryTime);
  const result = useSearchQuery(query, searchText, `jobList/${filter}`);
  // The query's time is coarse, and a cached page can be days old.
  const items = result.items.filter((job) => showsOwnJobs || getJobState(job, now) === 'open');

  return (
    <QueryList
      result={{ ...result, items }}
      renderItem={(job) => <JobCard job={job} now={now} showsState={showsOwnJobs} />}
      header={
        <>
          {header}
          <Row>
            <Column isFilling>
              <SearchField label={t('jobs.search')} value={searchText} onChange={setSearchText} />
            </Column>
            <Button
              label={t('jobs.post')}
              icon={Plus}
              isDisabled={isOffline}
              onPress={() => openScreen('JobForm')}
            />
          </Row>
          <ChipGroup
            options={JOB_FILTERS.map((value) => ({ value, label: t(`jobs.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      emptyState={
        searchText.trim() === '' ? (
          <EmptyState
            icon={BriefcaseBusiness}
            title={t(`jobs.empty.${filter}.title`)}
            message={t(`jobs.empty.${filter}.message`, { days: JOB_LIFETIME_DAYS })}
          />
        ) : (
          <EmptyState
            icon={SearchX}
            title={t('jobs.noMatches.title')}
            message={t('jobs.noMatches.message')}
          />
        )
      }
    />
  );
}
