import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { CoverArt } from '@/components/CoverArt';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { QueryList } from '@/components/QueryList';
import { StackScreen } from '@/components/Screen';
import { radii } from '@/constants/theme';
import { cacheDocument } from '@/hooks/useCachedDocument';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { openScreen } from '@/lib/routes/navigation';
import { eventCollection, type ClubEvent } from '@domain/events/event';
import { ADMIN_EVENT_FILTERS, buildAdminEventsQuery, type AdminEventFilter } from '@domain/events/queries';
import { HOUR_MS } from '@domain/time/durations';

import { useEventText } from '../core/useEventText';

function AdminEventCard({ event }: { event: ClubEvent }): ReactNode {
  const { t } = useTranslation();
  const { startDateTime } = useEventText(event);

  function openEvent(): void {
    cacheDocument(eventCollection, event.id, event);
    if (event.status === 'draft') openScreen('EventForm', { eventId: event.id });
    else openScreen('EventDashboard', { eventId: event.id });
  }

  return (
    <RowGroup>
      <ListRow
        leading={<CoverArt seed={event.id} imageUrl={event.coverUrl} style={styles.thumbnail} />}
        title={event.title}
        titleAccessory={
          event.status === 'cancelled' && <Badge label={t('events.availability.cancelled')} tone="error" />
        }
        subtitle={`${startDateTime}\n${t('events.admin.seatsTaken', { taken: event.confirmedSeatCount, capacity: event.capacity })}`}
        onPress={openEvent}
      />
    </RowGroup>
  );
}

export function AdminEventsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<AdminEventFilter>('upcoming');
  const result = useCachedQuery(
    buildAdminEventsQuery(filter, useCurrentTime(HOUR_MS)),
    `adminEvents/${filter}`,
  );
  return (
    <StackScreen
      title={t('events.admin.title')}
      footer={
        <Button label={t('events.form.newTitle')} icon={Plus} onPress={() => openScreen('EventForm')} />
      }
    >
      <QueryList
        result={result}
        renderItem={(event) => <AdminEventCard event={event} />}
        header={
          <ChipGroup
            options={ADMIN_EVENT_FILTERS.map((value) => ({
              value,
              label: t(`events.admin.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        emptyState={
          <EmptyState
            icon={CalendarPlus}
            title={t(`events.admin.empty.${filter}`)}
            message={t('events.admin.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 56, borderRadius: radii.control } });
