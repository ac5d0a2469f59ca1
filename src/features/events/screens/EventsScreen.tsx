import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { QueryList } from '@/components/QueryList';
import { PageTitle, TabScreen } from '@/components/Screen';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsVip } from '@/hooks/useIsVip';
import { useSearchQuery } from '@/hooks/useSearchQuery';
import type { ScreenProps } from '@/lib/routes';
import { useMember } from '@/lib/session/sessionStore';
import { hasEventEnded } from '@domain/events/event';
import { buildUpcomingEventsQuery, EVENT_FILTERS, type EventFilter } from '@domain/events/queries';
import { HOUR_MS } from '@domain/time/durations';

import { EVENT_COVER_HEIGHT, EventCard } from '../components/EventCard';

export function EventsScreen({ renderSlot }: ScreenProps<'Events'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<EventFilter>('all');
  const now = useCurrentTime();
  const { role } = useMember();
  const canSeeVipEvents = useIsVip() || role === 'admin';
  const showsVipOffer = filter === 'vip' && !canSeeVipEvents;
  const queryFilter = showsVipOffer ? 'all' : filter;
  const query = buildUpcomingEventsQuery(queryFilter, canSeeVipEvents, useCurrentTime(HOUR_MS));
  const result = useSearchQuery(query, searchText, `eventList/${queryFilter}`);
  // A cached page can hold events that have ended, or that her tier no longer covers.
  const events = result.items.filter(
    (event) => !hasEventEnded(event, now) && (canSeeVipEvents || !event.vipOnly),
  );

  const emptyState =
    filter === 'all' && searchText.trim() === '' ? (
      <EmptyState icon={CalendarDays} title={t('events.empty.title')} message={t('events.empty.message')} />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('events.noMatches.title')}
        message={t('events.noMatches.message')}
      />
    );

  return (
    <TabScreen>
      <QueryList
        result={showsVipOffer ? { ...result, items: [], status: 'ready' } : { ...result, items: events }}
        renderItem={(event) => <EventCard event={event} now={now} />}
        cardCount={3}
        coverHeight={EVENT_COVER_HEIGHT}
        emptyState={showsVipOffer ? <>{renderSlot('vipOffer', {})}</> : emptyState}
        header={
          <>
            <PageTitle title={t('common.tabs.Events')} />
            {renderSlot('eventListSections', {})}
            <SearchField label={t('events.search')} value={searchText} onChange={setSearchText} />
            <ChipGroup
              options={EVENT_FILTERS.map((value) => ({ value, label: t(`events.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
      />
    </TabScreen>
  );
}
