import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { Hint } from '@/components/Notice';
import { QueryList } from '@/components/QueryList';
import { EventLoader } from '@/features/events';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import type { ScreenProps } from '@/lib/routes';
import { buildScanLogQuery, SCAN_FILTERS, type ScanFilter } from '@domain/checkIn/queries';
import type { ClubEvent } from '@domain/events/event';

import { DoorScreen } from '../components/DoorScreen';
import { ScanLogRow } from '../components/ScanLogRow';

function ScanLog({ event }: { event: ClubEvent }): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ScanFilter>('all');
  const result = useCachedQuery(buildScanLogQuery(event.id, filter), `scans/${event.id}/${filter}`);
  return (
    <DoorScreen eventId={event.id} title={t('checkIn.log.title')} subtitle={event.title}>
      <QueryList
        result={result}
        renderItem={(scan) => <ScanLogRow event={event} scan={scan} />}
        header={
          <>
            <ChipGroup
              options={SCAN_FILTERS.map((value) => ({ value, label: t(`checkIn.log.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
            {filter === 'conflict' && <Hint icon={Info} message={t('checkIn.log.conflictHint')} />}
          </>
        }
        emptyState={
          <EmptyState
            icon={ScrollText}
            title={t(`checkIn.log.empty.${filter}`)}
            message={t('checkIn.log.emptyMessage')}
          />
        }
      />
    </DoorScreen>
  );
}

export function ScanLogScreen({ params }: ScreenProps<'ScanLog'>): ReactNode {
  return <EventLoader eventId={params.eventId}>{(event) => <ScanLog event={event} />}</EventLoader>;
}
