import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { layoutStyles, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/Screen';
import { DoorScreen, GuestSearch } from '@/features/checkIn';
import { EventLoader, useEventText } from '@/features/events';
import { usePolledCallable } from '@/hooks/usePolledCallable';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import type { RenderSlot } from '@/lib/routes/slots';
import { getEventStatisticsContract } from '@domain/dashboard/contracts';
import type { ClubEvent } from '@domain/events/event';
import { SECOND_MS } from '@domain/time/durations';

import { ArrivalsChart } from '../components/ArrivalsChart';
import { ExportButton } from '../components/ExportButton';
import { StatisticTiles } from '../components/StatisticTiles';

/** Aggregation queries have no listeners. Polling also bounds their cost during a burst of sales or arrivals. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;
/** Keeps three matches visible between the search field and the keyboard. */
const SEARCH_RESULTS_HEIGHT = 200;

function EventDashboard({ event, renderSlot }: { event: ClubEvent; renderSlot: RenderSlot }): ReactNode {
  const { t } = useTranslation();
  const { startDateTime } = useEventText(event);
  const params = { eventId: event.id };
  const { value: statistics, ...loadState } = usePolledCallable(
    getEventStatisticsContract,
    params,
    POLL_INTERVAL_MS,
  );
  const conflictCount = statistics?.conflictCount ?? 0;

  return (
    <DoorScreen
      eventId={event.id}
      title={event.title}
      subtitle={event.status === 'published' ? startDateTime : t(`events.availability.${event.status}`)}
      headerActions={
        event.status !== 'cancelled' && (
          <IconButton
            icon={Pencil}
            label={t('events.form.editTitle')}
            onPress={() => openScreen('EventForm', params)}
          />
        )
      }
      footer={
        <Row>
          <ExportButton event={event} />
          <Button
            label={t('dashboard.openScanner')}
            icon={ScanLine}
            isDisabled={event.status !== 'published'}
            onPress={() => openScreen('DoorScanner', params)}
            style={layoutStyles.fill}
          />
        </Row>
      }
    >
      <ScrollContent bottomOffset={SEARCH_RESULTS_HEIGHT}>
        <LoadPlaceholder state={loadState} />
        {statistics && (
          <>
            <Notice message={loadState.errorMessage} tone="warning" />
            <StatisticTiles event={event} statistics={statistics} />
            <ArrivalsChart buckets={statistics.arrivalBuckets} timeZone={event.timeZone} />
          </>
        )}
        <GuestSearch event={event} />
        <RowGroup>
          <ListRow
            icon={Users}
            title={t('checkIn.guests.title')}
            onPress={() => openScreen('GuestList', params)}
          />
          <ListRow
            icon={ScrollText}
            title={t('checkIn.log.title')}
            trailing={
              conflictCount > 0 && (
                <Badge label={t('dashboard.conflicts', { count: conflictCount })} tone="error" />
              )
            }
            onPress={() => openScreen('ScanLog', params)}
          />
          <ListRow
            icon={CopyPlus}
            title={t('dashboard.duplicate')}
            onPress={() => openScreen('EventForm', { templateId: event.id })}
          />
        </RowGroup>
        {renderSlot('dashboardSections', { event })}
      </ScrollContent>
    </DoorScreen>
  );
}

export function EventDashboardScreen({ params, renderSlot }: ScreenProps<'EventDashboard'>): ReactNode {
  return (
    <EventLoader eventId={params.eventId}>
      {(event) => <EventDashboard event={event} renderSlot={renderSlot} />}
    </EventLoader>
  );
}
