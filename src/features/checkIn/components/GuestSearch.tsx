import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { SearchField } from '@/components/form/SearchField';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { Hint } from '@/components/Notice';
import { searchGuests } from '@domain/checkIn/guestSearch';
import type { ClubEvent } from '@domain/events/event';

import { useGuestListSync } from '../core/useGuestListSync';
import { useGuests } from '../core/useGuests';
import { GuestListRow } from './GuestListRow';

const MATCH_PAGE_SIZE = 8;

function GuestMatches({ event, searchText }: { event: ClubEvent; searchText: string }): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(MATCH_PAGE_SIZE);
  const loadState = useGuestListSync(event);
  const guests = useGuests(event.id);
  const matches = useMemo(() => searchGuests(guests, searchText, 'all'), [guests, searchText]);

  if (loadState.status !== 'ready') return <LoadPlaceholder state={loadState} cardCount={1} />;
  if (matches.length === 0) return <Hint icon={SearchX} message={t('checkIn.guests.noMatches')} />;
  return (
    <>
      <RowGroup>
        {matches.slice(0, visibleCount).map((guest) => (
          <GuestListRow key={guest.id} event={event} guest={guest} />
        ))}
      </RowGroup>
      {matches.length > visibleCount && (
        <Button
          label={t('common.showMore')}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + MATCH_PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** A search field with its matches. The guest list is loaded only once she types. */
export function GuestSearch({ event }: { event: ClubEvent }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField label={t('checkIn.guests.search')} value={searchText} onChange={setSearchText} />
      {searchText.trim() !== '' && <GuestMatches event={event} searchText={searchText} />}
    </>
  );
}
