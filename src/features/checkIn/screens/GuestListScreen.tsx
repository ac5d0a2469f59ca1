import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { IconButton } from '@/components/IconButton';
import { QueryList } from '@/components/QueryList';
import { EventLoader } from '@/features/events';
import { useIsOffline } from '@/lib/connection';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import { GUEST_FILTERS, searchGuests, type GuestFilter } from '@domain/checkIn/guestSearch';
import type { ClubEvent } from '@domain/events/event';

import { DoorScreen } from '../components/DoorScreen';
import { GuestListRow } from '../components/GuestListRow';
import { SyncStatus } from '../components/SyncStatus';
import { useGuestListSync } from '../core/useGuestListSync';
import { useGuests } from '../core/useGuests';

/** The whole list is on the device. */
const SINGLE_PAGE = { isLive: false, hasMore: false, loadMore: () => undefined };

function GuestList({ event }: { event: ClubEvent }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<GuestFilter>('all');
  const loadState = useGuestListSync(event);
  const guests = useGuests(event.id);
  const deferredSearchText = useDeferredValue(searchText);
  const items = useMemo(
    () => searchGuests(guests, deferredSearchText, filter),
    [guests, deferredSearchText, filter],
  );
  // A failed update is retried by itself, and shows in the list's age.
  const errorMessage = loadState.status === 'ready' ? null : loadState.errorMessage;

  return (
    <DoorScreen
      eventId={event.id}
      title={t('checkIn.guests.title')}
      subtitle={event.title}
      headerActions={
        <IconButton
          icon={ScrollText}
          label={t('checkIn.log.title')}
          onPress={() => openScreen('ScanLog', { eventId: event.id })}
        />
      }
    >
      <QueryList
        result={{ ...loadState, ...SINGLE_PAGE, errorMessage, items }}
        renderItem={(guest) => (
          <RowGroup>
            <GuestListRow key={guest.id} event={event} guest={guest} />
          </RowGroup>
        )}
        header={
          <>
            <SearchField label={t('checkIn.guests.search')} value={searchText} onChange={setSearchText} />
            <ChipGroup
              options={GUEST_FILTERS.map((value) => ({ value, label: t(`checkIn.guests.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
            <SyncStatus eventId={event.id} hidesUnsyncedCount={isOffline} />
          </>
        }
        emptyState={
          searchText.trim() === '' ? (
            <EmptyState
              icon={Users}
              title={t(`checkIn.guests.empty.${filter}`)}
              message={t('checkIn.guests.emptyMessage')}
            />
          ) : (
            <EmptyState
              icon={SearchX}
              title={t('common.noMatches')}
              message={t('checkIn.guests.noMatches')}
            />
          )
        }
      />
    </DoorScreen>
  );
}

export function GuestListScreen({ params }: ScreenProps<'GuestList'>): ReactNode {
  return <EventLoader eventId={params.eventId}>{(event) => <GuestList event={event} />}</EventLoader>;
}
