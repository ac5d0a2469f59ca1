import { useEffect, useState } from 'react';

import { getWalletItems, type WalletItem } from '@/features/tickets';
import { hasEventEnded } from '@domain/events/event';
import { addMilliseconds, HOUR_MS } from '@domain/time/durations';

const STAMP_DURATION_MS = 6000;
const ARRIVAL_WINDOW_MS = HOUR_MS;

export function isUsable({ ticket, event }: WalletItem, now: Date): boolean {
  return ticket.status === 'valid' && event.status !== 'cancelled' && !hasEventEnded(event, now);
}

export function findNextTicket(items: WalletItem[], now: Date): WalletItem | undefined {
  return items.filter((item) => isUsable(item, now)).sort(compareByStart)[0];
}

/** From this time on, she most likely opens the app to show her ticket. */
export function getArrivalTime({ event }: WalletItem): Date {
  return addMilliseconds(event.startsAt, -ARRIVAL_WINDOW_MS);
}

export function isArrivingAtEvent(): boolean {
  const now = new Date();
  const item = findNextTicket(getWalletItems(), now);
  return item !== undefined && getArrivalTime(item) <= now;
}

function compareByStart(left: WalletItem, right: WalletItem): number {
  return (
    left.event.startsAt.getTime() - right.event.startsAt.getTime() ||
    Number(left.ticket.issuedAt) - Number(right.ticket.issuedAt) ||
    left.ticket.orderPosition - right.ticket.orderPosition
  );
}

/** A card that has just been scanned stays in the pager long enough to show its stamp. */
export function useWalletSections(
  items: WalletItem[],
  now: Date,
): { cards: WalletItem[]; history: WalletItem[] } {
  const usableIds = items.filter((item) => isUsable(item, now)).map(({ ticket }) => ticket.id);
  const [recentIds, setRecentIds] = useState(new Set(usableIds));
  if (usableIds.some((id) => !recentIds.has(id))) setRecentIds(new Set([...recentIds, ...usableIds]));

  const lingeringCount = recentIds.size - usableIds.length;
  useEffect(() => {
    if (lingeringCount === 0) return undefined;
    const timer = setTimeout(() => setRecentIds(new Set()), STAMP_DURATION_MS);
    return () => clearTimeout(timer);
  }, [lingeringCount]);

  const isCard = (item: WalletItem): boolean =>
    isUsable(item, now) || (item.ticket.status === 'checked_in' && recentIds.has(item.ticket.id));
  const sortedItems = [...items].sort(compareByStart);
  return {
    cards: sortedItems.filter(isCard),
    history: sortedItems.filter((item) => !isCard(item)).reverse(),
  };
}
