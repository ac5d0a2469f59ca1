import { PAGE_SIZE, type QuerySpec } from '../collection';
import { orderCollection, type Order } from './order';
import { waitlistEntryCollection, type WaitlistEntry } from './waitlistEntry';

const MEMBER_WAITLIST_PAGE_SIZE = 50;

/** Can include an order that has just expired; see `isOrderPayable`. */
export function buildUnpaidOrdersQuery(memberId: string): QuerySpec<Order> {
  return {
    collection: orderCollection,
    filters: [
      ['memberId', '==', memberId],
      ['status', '==', 'created'],
    ],
    limit: PAGE_SIZE,
  };
}

export function buildMemberWaitlistQuery(memberId: string): QuerySpec<WaitlistEntry> {
  return {
    collection: waitlistEntryCollection,
    filters: [['memberId', '==', memberId]],
    limit: MEMBER_WAITLIST_PAGE_SIZE,
  };
}
