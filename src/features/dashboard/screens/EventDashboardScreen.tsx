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
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import type { RenderSlot } from '@/lib/routes/slots';
import type { ClubEvent } from '@domain/events/event';

import { ArrivalsChart } from '../components/ArrivalsChart';
import { ExportButton } from '../components/ExportButton';
import { StatisticTiles } from '../components/StatisticTiles';
import { useEventStatistics } from '../core/useEventStatistics';

function EventDashboard({ event, renderSlot }: { event: ClubEvent; renderSlot: RenderSlot }): ReactNode {
  const { t } = useTranslation();
  const { startDateTime } = useEventText(event);
  const { value: statistics, ...loadState } = useEventStatistics(event.id);
  const conflictCount = statistics?.conflictCount ?? 0;
  const params = { eventId: event.id };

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
      <ScrollContent>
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
