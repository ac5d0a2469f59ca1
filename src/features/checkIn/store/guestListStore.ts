import { z } from 'zod';

import { defineMemberCache } from '@/lib/storage/memberStorage';
import type { StoredValue } from '@/lib/storage/storedValue';
import { guestRowSchema, type GuestRow } from '@domain/checkIn/guestRow';
import { guestListInfoSchema, type GuestListInfo } from '@domain/checkIn/guestListRetention';

/** A list is split by ticket id: a change rewrites one small entry, and none nears Android's limit of 2 MB. */
const SHARD_COUNT = 32;
const SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_, index) => index);
const NO_ROWS: GuestRow[] = [];
const shardSchema = z.array(guestRowSchema);

/** One entry per list that is completely stored. */
export const guestListIndex = defineMemberCache('guestLists', z.array(guestListInfoSchema), []);

function getShard(eventId: string, shardIndex: number): StoredValue<GuestRow[]> {
  return defineMemberCache(`guestLists/${eventId}/${shardIndex}`, shardSchema, NO_ROWS);
}

function getShardIndex(ticketId: string): number {
  return Array.from(ticketId).reduce((sum, character) => sum + character.charCodeAt(0), 0) % SHARD_COUNT;
}

function splitIntoShards(rows: readonly GuestRow[]): GuestRow[][] {
  const shards = SHARD_INDEXES.map((): GuestRow[] => []);
  for (const row of rows) shards[getShardIndex(row[0])]?.push(row);
  return shards;
}

/** An unchanged shard or row keeps its object identity. */
export function readGuestShards(eventId: string): GuestRow[][] {
  return SHARD_INDEXES.map((shardIndex) => getShard(eventId, shardIndex).getValue());
}

export function findGuestRow(eventId: string, ticketId: string): GuestRow | undefined {
  return getShard(eventId, getShardIndex(ticketId))
    .getValue()
    .find(([id]) => id === ticketId);
}

export function findGuestListInfo(eventId: string): GuestListInfo | undefined {
  return guestListIndex.getValue().find((info) => info.eventId === eventId);
}

function listOtherInfos(eventId: string): GuestListInfo[] {
  return guestListIndex.getValue().filter((info) => info.eventId !== eventId);
}

export function storeGuestListInfo(info: GuestListInfo): Promise<void> {
  return guestListIndex.setValue([info, ...listOtherInfos(info.eventId)]);
}

export async function replaceGuestRows(eventId: string, rows: readonly GuestRow[]): Promise<void> {
  await Promise.all(
    splitIntoShards(rows).map((shardRows, shardIndex) => {
      const shard = getShard(eventId, shardIndex);
      return shardRows.length === 0 ? shard.removeValue() : shard.setValue(shardRows);
    }),
  );
}

/** Adds or replaces `rows`, and resolves to the number that were added. */
export async function mergeGuestRows(eventId: string, rows: readonly GuestRow[]): Promise<number> {
  let addedRowCount = 0;
  await Promise.all(
    splitIntoShards(rows).flatMap((changedRows, shardIndex) => {
      if (changedRows.length === 0) return [];
      return getShard(eventId, shardIndex).updateValue((storedRows) => {
        const rowsById = new Map([...storedRows, ...changedRows].map((row) => [row[0], row]));
        addedRowCount += rowsById.size - storedRows.length;
        return [...rowsById.values()];
      });
    }),
  );
  return addedRowCount;
}

/** Does nothing until the event's list has been downloaded. */
export async function updateGuestRow(eventId: string, row: GuestRow): Promise<void> {
  if (findGuestListInfo(eventId) !== undefined) await mergeGuestRows(eventId, [row]);
}

export async function removeGuestList(eventId: string): Promise<void> {
  await Promise.all([guestListIndex.setValue(listOtherInfos(eventId)), replaceGuestRows(eventId, [])]);
}
