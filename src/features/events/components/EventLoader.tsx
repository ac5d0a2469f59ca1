import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DocumentLoader } from '@/components/DocumentLoader';
import { EmptyState } from '@/components/EmptyState';
import { useWallet } from '@/features/tickets';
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
  const walletEvent = useWallet().items.find((item) => item.event.id === eventId)?.event;
  return (
    <DocumentLoader
      collection={eventCollection}
      documentId={eventId}
      fallbackDocument={walletEvent}
      title={t('events.detail.title')}
      cardCount={1}
      coverHeight={200}
      notFoundState={
        <EmptyState
          icon={CalendarX}
          title={t('events.notFound.title')}
          message={t('events.notFound.message')}
        >
          <Button label={t('events.browse')} variant="secondary" onPress={() => openTab('Events')} />
        </EmptyState>
      }
    >
      {children}
    </DocumentLoader>
  );
}
