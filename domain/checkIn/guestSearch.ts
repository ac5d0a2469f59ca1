import { splitSearchWords } from '../search';
import { isTicketConfirmed } from '../tickets/ticket';
import type { Guest } from './guest';

export const GUEST_FILTERS = ['all', 'valid', 'checked_in'] as const;
export type GuestFilter = (typeof GUEST_FILTERS)[number];

const searchKeys = new WeakMap<Guest, string>();

/** The normalised names, with a space before each word. Cached, because each keystroke searches the whole list. */
function getSearchKey(guest: Guest): string {
  const searchKey =
    searchKeys.get(guest) ?? ` ${splitSearchWords(`${guest.holderName} ${guest.hostName ?? ''}`).join(' ')}`;
  searchKeys.set(guest, searchKey);
  return searchKey;
}

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/**
 * Matches the start of a name, a host's name or a reference, and sorts by name. Cancelled and refunded
 * tickets appear only in a search, where they tell the door why somebody is not expected.
 */
export function searchGuests(guests: readonly Guest[], searchText: string, filter: GuestFilter): Guest[] {
  const words = splitSearchWords(searchText);
  const referencePrefix = words.join('').toUpperCase();
  const isMatch = (guest: Guest): boolean =>
    words.length === 0
      ? isTicketConfirmed(guest)
      : guest.reference.startsWith(referencePrefix) ||
        words.every((word) => getSearchKey(guest).includes(` ${word}`));
  return guests
    .filter((guest) => (filter === 'all' || guest.status === filter) && isMatch(guest))
    .sort(
      (left, right) =>
        compareText(getSearchKey(left), getSearchKey(right)) || compareText(left.reference, right.reference),
    );
}
