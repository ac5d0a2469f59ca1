import type { RaffleEntry } from './raffleEntry';

/**
 * Samples members without replacement, each with a probability proportional to her entry count.
 * `getRandomIndex(length)` must return a uniform integer in `[0, length)`.
 */
export function selectWinningEntries<Entry extends Pick<RaffleEntry, 'entryNumber'>>(
  latestEntries: readonly Entry[],
  winnerCount: number,
  getRandomIndex: (length: number) => number,
): Entry[] {
  const candidates = [...latestEntries];
  const winningEntries: Entry[] = [];
  while (winningEntries.length < winnerCount && candidates.length > 0) {
    let remainingOffset = getRandomIndex(countEntries(candidates));
    const winnerIndex = candidates.findIndex(({ entryNumber }) => (remainingOffset -= entryNumber) < 0);
    winningEntries.push(...candidates.splice(winnerIndex, 1));
  }
  return winningEntries;
}

export function countEntries(latestEntries: readonly Pick<RaffleEntry, 'entryNumber'>[]): number {
  return latestEntries.reduce((total, { entryNumber }) => total + entryNumber, 0);
}
