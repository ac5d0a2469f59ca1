import { PAGE_SIZE, type QueryFilter, type QuerySpec } from '../collection';
import { raffleCollection, type Raffle } from './raffle';

function createTierFilters(canSeeVipRaffles: boolean): QueryFilter<Raffle>[] {
  return canSeeVipRaffles ? [] : [['vipOnly', '==', false]];
}

export function buildWelcomeRafflesQuery(canSeeVipRaffles: boolean, now: Date): QuerySpec<Raffle> {
  return {
    collection: raffleCollection,
    filters: [
      ['status', '==', 'open'],
      ['kind', '==', 'welcome'],
      ...createTierFilters(canSeeVipRaffles),
      ['closesAt', '>', now],
    ],
    orderBy: [['closesAt', 'asc']],
    limit: PAGE_SIZE,
  };
}
