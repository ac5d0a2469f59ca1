import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { useWallet } from '@/features/tickets';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import { openTab } from '@/lib/routes/navigation';
import { eventCollection, type ClubEvent } from '@domain/events/event';

/** Renders a whole screen: `children` with the live event, or else its loading, error or not-found state. */
export function EventLoader({
  eventId,
  children,
}: {
  eventId: string;
  children: (event: ClubEvent) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const result = useCachedDocument(eventCollection, eventId);
  const walletEvent = useWallet().items.find((item) => item.event.id === eventId)?.event;
  const event = result.isLive ? result.value : (walletEvent ?? result.value);
  if (event) return children(event);
  return (
    <StackScreen title={t('events.detail.title')}>
      <ScrollContent>
        <LoadPlaceholder state={result} cardCount={1} coverHeight={200} />
        {result.value === null && (
          <EmptyState
            icon={CalendarX}
            title={t('events.notFound.title')}
            message={t('events.notFound.message')}
          >
            <Button label={t('events.browse')} variant="secondary" onPress={() => openTab('Events')} />
          </EmptyState>
        )}
      </ScrollContent>
    </StackScreen>
  );
}
