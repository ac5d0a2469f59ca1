import { PAGE_SIZE, type QueryFilter, type QuerySpec } from '../collection';
import { memberCollection, type Member } from '../members/member';
import { MAX_ENTRIES_PER_MEMBER, MAX_WINNER_COUNT } from './contracts';
import { raffleCollection, type Raffle, type RaffleStatus } from './raffle';
import { raffleEntryCollection, type RaffleEntry } from './raffleEntry';

const SERVER_PAGE_SIZE = 500;
/** A draw reads a few fields of each document, and its duration depends on the number of pages. */
const DRAW_PAGE_SIZE = 20_000;
/** The first page also marks the open raffles that the member has entered. */
const OWN_ENTRIES_PAGE_SIZE = 100;

function createTierFilters(canSeeVipRaffles: boolean): QueryFilter<Raffle>[] {
  return canSeeVipRaffles ? [] : [['vipOnly', '==', false]];
}

function createRafflesQuery(
  filters: QueryFilter<Raffle>[],
  direction: 'asc' | 'desc' = 'asc',
): QuerySpec<Raffle> {
  return { collection: raffleCollection, filters, orderBy: [['closesAt', direction]], limit: PAGE_SIZE };
}

function createEntriesQuery(
  filters: QueryFilter<RaffleEntry>[],
  limit = SERVER_PAGE_SIZE,
): QuerySpec<RaffleEntry> {
  return { collection: raffleEntryCollection, filters, limit };
}

export function buildOpenRafflesQuery(canSeeVipRaffles: boolean): QuerySpec<Raffle> {
  return {
    ...createRafflesQuery([['status', '==', 'open'], ...createTierFilters(canSeeVipRaffles)]),
    // Descending alphabetical order is the order of `RAFFLE_KINDS`, so one paginated query serves all groups.
    orderBy: [
      ['kind', 'desc'],
      ['closesAt', 'asc'],
    ],
  };
}

export function buildWelcomeRafflesQuery(canSeeVipRaffles: boolean, now: Date): QuerySpec<Raffle> {
  return createRafflesQuery([
    ['status', '==', 'open'],
    ['kind', '==', 'welcome'],
    ...createTierFilters(canSeeVipRaffles),
    ['closesAt', '>', now],
  ]);
}

export function buildEventRafflesQuery(eventId: string, canSeeVipRaffles: boolean): QuerySpec<Raffle> {
  return createRafflesQuery([['eventId', '==', eventId], ...createTierFilters(canSeeVipRaffles)]);
}

export function buildAdminRafflesQuery(status: RaffleStatus): QuerySpec<Raffle> {
  return createRafflesQuery([['status', '==', status]], status === 'drawn' ? 'desc' : 'asc');
}

export function buildOverdueRafflesQuery(now: Date): QuerySpec<Raffle> {
  return createRafflesQuery([
    ['status', '==', 'open'],
    ['closesAt', '<=', now],
  ]);
}

export function buildStaleRafflesQuery(): QuerySpec<Raffle> {
  return { collection: raffleCollection, filters: [['hasStaleEntries', '==', true]], limit: PAGE_SIZE };
}

/** One entry per raffle that the member has entered, newest first. */
export function buildOwnEntriesQuery(memberId: string): QuerySpec<RaffleEntry> {
  return {
    collection: raffleEntryCollection,
    filters: [
      ['memberId', '==', memberId],
      ['isLatest', '==', true],
    ],
    orderBy: [['createdAt', 'desc']],
    limit: OWN_ENTRIES_PAGE_SIZE,
  };
}

export function buildOwnRaffleEntriesQuery(memberId: string, raffleId: string): QuerySpec<RaffleEntry> {
  return createEntriesQuery(
    [
      ['memberId', '==', memberId],
      ['raffleId', '==', raffleId],
    ],
    MAX_ENTRIES_PER_MEMBER,
  );
}

export function buildWelcomeEntryQuery(memberId: string): QuerySpec<RaffleEntry> {
  return createEntriesQuery(
    [
      ['memberId', '==', memberId],
      ['raffleKind', '==', 'welcome'],
    ],
    1,
  );
}

export function buildMemberEntriesQuery(memberId: string): QuerySpec<RaffleEntry> {
  return createEntriesQuery([['memberId', '==', memberId]]);
}

export function buildRaffleEntriesQuery(raffleId: string): QuerySpec<RaffleEntry> {
  return createEntriesQuery([['raffleId', '==', raffleId]]);
}

/** One entry per member who has entered the raffle. */
export function buildLatestEntriesQuery(raffleId: string): QuerySpec<RaffleEntry> {
  return createEntriesQuery(
    [
      ['raffleId', '==', raffleId],
      ['isLatest', '==', true],
    ],
    DRAW_PAGE_SIZE,
  );
}

export function buildEntriesByResultQuery(
  raffleId: string,
  result: 'pending' | 'won',
): QuerySpec<RaffleEntry> {
  return createEntriesQuery(
    [
      ['raffleId', '==', raffleId],
      ['result', '==', result],
    ],
    result === 'won' ? MAX_WINNER_COUNT : DRAW_PAGE_SIZE,
  );
}

export function buildSuspendedMembersQuery(): QuerySpec<Member> {
  return { collection: memberCollection, filters: [['status', '==', 'suspended']], limit: DRAW_PAGE_SIZE };
}

export function buildVipMembersQuery(): QuerySpec<Member> {
  return { collection: memberCollection, filters: [['tier', '==', 'vip']], limit: DRAW_PAGE_SIZE };
}
