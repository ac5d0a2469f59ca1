import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { FieldFrame } from '@/components/form/FieldFrame';
import { SearchField } from '@/components/form/SearchField';
import { ListRow } from '@/components/ListRow';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { Sheet } from '@/components/Sheet';
import { useEventText } from '@/features/events';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSearchQuery } from '@/hooks/useSearchQuery';
import { describeFieldError } from '@/hooks/useZodForm';
import { eventCollection, type ClubEvent } from '@domain/events/event';
import { buildUpcomingEventsQuery } from '@domain/events/queries';
import type { RaffleFormOutput, RaffleFormValues } from '@domain/raffles/raffleForm';
import { HOUR_MS } from '@domain/time/durations';

function EventRow({ event, onPress }: { event: ClubEvent; onPress: () => void }): ReactNode {
  const { startDateTime } = useEventText(event);
  return <ListRow icon={CalendarHeart} title={event.title} subtitle={startDateTime} onPress={onPress} />;
}

function SelectedEventRow({ eventId, onPress }: { eventId: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const event = useCachedDocument(eventCollection, eventId).value;
  if (event) return <EventRow event={event} onPress={onPress} />;
  return <ListRow icon={CalendarHeart} title={t('common.loading')} onPress={onPress} />;
}

function EventOptions({ onSelect }: { onSelect: (eventId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const result = useSearchQuery(
    buildUpcomingEventsQuery('all', true, useCurrentTime(HOUR_MS)),
    searchText,
    null,
  );
  return (
    <>
      <SearchField label={t('events.search')} value={searchText} onChange={setSearchText} />
      <LoadPlaceholder state={result} />
      {result.status === 'ready' && result.items.length === 0 && (
        <AppText color="textMuted" isCentered>
          {t('raffles.form.noEvents')}
        </AppText>
      )}
      <RowGroup>
        {result.items.map((event) => (
          <EventRow key={event.id} event={event} onPress={() => onSelect(event.id)} />
        ))}
      </RowGroup>
      {result.hasMore && <Button label={t('common.showMore')} variant="text" onPress={result.loadMore} />}
    </>
  );
}

export function EventField({
  control,
}: {
  control: Control<RaffleFormValues, unknown, RaffleFormOutput>;
}): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'eventId' });
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);

  function selectEvent(eventId: string): void {
    setIsOpen(false);
    field.onChange(eventId);
  }

  return (
    <FieldFrame label={t('raffles.form.event')} errorMessage={describeFieldError(fieldState.error)}>
      <RowGroup>
        {field.value === null ? (
          <ListRow icon={CalendarHeart} title={t('raffles.form.chooseEvent')} onPress={openSheet} />
        ) : (
          <SelectedEventRow eventId={field.value} onPress={openSheet} />
        )}
      </RowGroup>
      {isOpen && (
        <Sheet title={t('raffles.form.chooseEvent')} onClose={() => setIsOpen(false)}>
          <EventOptions onSelect={selectEvent} />
        </Sheet>
      )}
    </FieldFrame>
  );
}
