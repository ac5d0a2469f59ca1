import { create } from 'zustand';

import { callFunction } from '@/lib/backend/callFunction';
import { getMember } from '@/lib/session/sessionStore';
import type { CallableResponse } from '@domain/callable';
import { getGuestListChangesContract, getGuestListPageContract } from '@domain/checkIn/contracts';
import { selectEvictedLists, type GuestListInfo } from '@domain/checkIn/guestListRetention';
import type { ClubEvent } from '@domain/events/event';
import { HOUR_MS } from '@domain/time/durations';

import {
  findGuestListInfo,
  findGuestRow,
  guestListIndex,
  mergeGuestRows,
  readGuestShards,
  removeGuestList,
  replaceGuestRows,
  storeGuestListInfo,
} from '../store/guestListStore';

/** A new photo changes no ticket, so only a complete download brings it. */
const DOWNLOAD_INTERVAL_MS = 12 * HOUR_MS;

const runningSyncs = create<Record<string, Promise<void> | undefined>>(() => ({}));

/** `incomingList` is about to be stored, and needs room. */
export async function evictGuestLists(incomingList?: GuestListInfo): Promise<void> {
  const lists = guestListIndex.getValue().filter(({ eventId }) => eventId !== incomingList?.eventId);
  const evictedLists = selectEvictedLists(lists.concat(incomingList ?? []), new Date());
  await Promise.all(evictedLists.map(({ eventId }) => removeGuestList(eventId)));
}

async function fetchAllPages(eventId: string): Promise<CallableResponse<typeof getGuestListChangesContract>> {
  let page = await callFunction(getGuestListPageContract, { eventId });
  // The first page's cursor also covers the changes made while the others load.
  const { guestRows, syncCursor } = page;
  while (page.lastTicketId !== null) {
    page = await callFunction(getGuestListPageContract, { eventId, afterTicketId: page.lastTicketId });
    guestRows.push(...page.guestRows);
  }
  return { guestRows, syncCursor };
}

async function downloadList(event: ClubEvent, memberId: string): Promise<void> {
  const syncedAt = new Date();
  const { guestRows, syncCursor } = await fetchAllPages(event.id);
  if (getMember()?.id !== memberId) return;
  const info = {
    eventId: event.id,
    eventEndsAt: event.endsAt,
    rowCount: guestRows.length,
    syncCursor,
    downloadedAt: syncedAt,
    syncedAt,
  };
  await evictGuestLists(info);
  await replaceGuestRows(event.id, guestRows);
  await storeGuestListInfo(info);
}

async function updateList(event: ClubEvent, memberId: string, info: GuestListInfo): Promise<void> {
  const syncedAt = new Date();
  const previousShards = readGuestShards(event.id);
  const { guestRows, syncCursor } = await callFunction(getGuestListChangesContract, {
    eventId: event.id,
    changedSince: info.syncCursor,
  });
  if (getMember()?.id !== memberId) return;
  // A row that a scan replaced during the request can be newer than the response. The next sync covers it.
  const previousRows = new Set(previousShards.flat());
  const changedRows = guestRows.filter(([ticketId]) => {
    const storedRow = findGuestRow(event.id, ticketId);
    return storedRow === undefined || previousRows.has(storedRow);
  });
  const rowCount = previousRows.size + (await mergeGuestRows(event.id, changedRows));
  await storeGuestListInfo({ ...info, eventEndsAt: event.endsAt, rowCount, syncCursor, syncedAt });
}

/** The changes come first, because a weak signal may carry them but not a complete download. */
async function refreshList(event: ClubEvent, memberId: string): Promise<void> {
  const info = findGuestListInfo(event.id);
  if (info !== undefined) await updateList(event, memberId, info);
  if (info === undefined || Date.now() - info.downloadedAt.getTime() >= DOWNLOAD_INTERVAL_MS) {
    await downloadList(event, memberId);
  }
}

/** Downloads the event's guest list, or only its changes. Concurrent callers share one request. */
export function syncGuestList(event: ClubEvent, memberId: string): Promise<void> {
  const syncKey = `${memberId}/${event.id}`;
  const runningSync = runningSyncs.getState()[syncKey];
  if (runningSync !== undefined) return runningSync;
  const sync = refreshList(event, memberId).finally(() => runningSyncs.setState({ [syncKey]: undefined }));
  runningSyncs.setState({ [syncKey]: sync });
  return sync;
}
