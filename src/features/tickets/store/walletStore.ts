import { useMemo } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import type { LoadState } from '@/hooks/useRemoteValue';
import { retryConnection, useIsOffline } from '@/lib/connection';
import { describeError } from '@/lib/errors';
import { defineMemberCache } from '@/lib/storage/memberStorage';
import { useStoredValue } from '@/lib/storage/storedValue';
import { eventSchema, type ClubEvent } from '@domain/events/event';
import { isTicketConfirmed, ticketSchema, type Ticket } from '@domain/tickets/ticket';

export interface WalletItem {
  ticket: Ticket;
  event: ClubEvent;
}

const walletSchema = z.object({
  tickets: z.array(ticketSchema),
  events: z.array(eventSchema),
  hasMore: z.boolean(),
});
export type WalletContent = z.infer<typeof walletSchema>;

/** Its own entry, so that browsing never evicts it from the result cache. */
export const cachedWallet = defineMemberCache('wallet', walletSchema.nullable(), null);

export const useWalletSyncStore = create<{ pageCount: number; attemptIndex: number; error: unknown }>(() => ({
  pageCount: 1,
  attemptIndex: 0,
  error: null,
}));

export function loadOlderTickets(): void {
  useWalletSyncStore.setState(({ pageCount }) => ({ pageCount: pageCount + 1 }));
}

function retryLoad(): void {
  retryConnection();
  useWalletSyncStore.setState(({ attemptIndex }) => ({ attemptIndex: attemptIndex + 1, error: null }));
}

function joinItems(wallet: WalletContent | null): WalletItem[] {
  const eventsById = new Map(wallet?.events.map((event) => [event.id, event]));
  return (wallet?.tickets ?? []).flatMap((ticket) => {
    const event = eventsById.get(ticket.eventId);
    return event === undefined ? [] : [{ ticket, event }];
  });
}

export function getWalletItems(): WalletItem[] {
  return joinItems(cachedWallet.getValue());
}

export function useWallet(): LoadState & { items: WalletItem[]; hasMore: boolean } {
  const wallet = useStoredValue(cachedWallet);
  const error = useWalletSyncStore((state) => state.error);
  const isOffline = useIsOffline();
  const onlineStatus = error === null ? 'loading' : 'error';
  return {
    items: useMemo(() => joinItems(wallet), [wallet]),
    hasMore: wallet?.hasMore ?? false,
    status: wallet !== null ? 'ready' : isOffline ? 'offline' : onlineStatus,
    errorMessage: error === null ? null : describeError(error),
    retryLoad,
  };
}

/** The member's valid and checked-in tickets for one event. */
export function useHeldTickets(eventId: string | null): Ticket[] {
  const tickets = useStoredValue(cachedWallet)?.tickets ?? [];
  return tickets.filter((ticket) => ticket.eventId === eventId && isTicketConfirmed(ticket));
}
