import { hashSeed } from '../hash';

const MIN_MEMBER_NUMBER = 10_000;
const MEMBER_NUMBER_COUNT = 90_000;

/** Five digits that distinguish members with the same first name. Not unique, so never use it as a key. */
export function formatMemberNumber(memberId: string): string {
  return String(MIN_MEMBER_NUMBER + (hashSeed(memberId) % MEMBER_NUMBER_COUNT));
}
