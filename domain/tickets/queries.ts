import type { QuerySpec } from '../collection';
import { ticketCollection, type Ticket } from './ticket';

const WALLET_PAGE_SIZE = 100;

/** Leaves out the tickets of orders that were never paid, which have no `issuedAt`. */
export function buildWalletTicketsQuery(memberId: string, pageCount: number): QuerySpec<Ticket> {
  return {
    collection: ticketCollection,
    filters: [
      ['memberId', '==', memberId],
      ['issuedAt', '>', new Date(0)],
    ],
    orderBy: [['issuedAt', 'desc']],
    limit: WALLET_PAGE_SIZE * pageCount,
  };
}
