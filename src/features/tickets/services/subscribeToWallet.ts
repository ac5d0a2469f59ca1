import type { Unsubscribe } from '@/lib/backend/backend';
import { subscribeToDocument, subscribeToQuery } from '@/lib/backend/documents';
import type { QuerySpec } from '@domain/collection';
import { eventCollection, hasEventEnded, type ClubEvent } from '@domain/events/event';
import type { Ticket } from '@domain/tickets/ticket';

import type { WalletContent } from '../store/walletStore';

/** Reports tickets only together with their events, so the cache never holds a ticket that it cannot show. */
export function subscribeToWallet(
  ticketsQuery: QuerySpec<Ticket>,
  cachedEvents: readonly ClubEvent[],
  onWallet: (wallet: WalletContent) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  const eventsById = new Map<string, ClubEvent | null>(cachedEvents.map((event) => [event.id, event]));
  const eventSubscriptions = new Map<string, Unsubscribe>();
  let page: Omit<WalletContent, 'events'> = { tickets: [], hasMore: false };

  function reportIfComplete(): void {
    const eventIds = [...new Set(page.tickets.map(({ eventId }) => eventId))];
    if (eventIds.every((eventId) => eventsById.has(eventId))) {
      onWallet({ ...page, events: eventIds.flatMap((eventId) => eventsById.get(eventId) ?? []) });
    }
  }

  function watchEvent({ eventId, status }: Ticket): void {
    const knownEvent = eventsById.get(eventId);
    // An unused ticket keeps its listener, because its event can still be rescheduled.
    const isSettled = knownEvent && status !== 'valid' && hasEventEnded(knownEvent, new Date());
    if (isSettled || eventSubscriptions.has(eventId)) return;
    const handleEvent = (event: ClubEvent | null): void => {
      eventsById.set(eventId, event ?? eventsById.get(eventId) ?? null);
      reportIfComplete();
    };
    eventSubscriptions.set(eventId, subscribeToDocument(eventCollection, eventId, handleEvent, onError));
  }

  const unsubscribeFromTickets = subscribeToQuery(
    ticketsQuery,
    (tickets, hasMore) => {
      page = { tickets, hasMore };
      tickets.forEach(watchEvent);
      reportIfComplete();
    },
    onError,
  );
  return () =>
    [unsubscribeFromTickets, ...eventSubscriptions.values()].forEach((unsubscribe) => unsubscribe());
}
