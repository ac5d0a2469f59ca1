import { randomInt } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { selectWinningEntries } from './draw';

describe('selectWinningEntries', () => {
  it('maps exactly one random index to each entry', () => {
    const entries = [
      { memberId: 'a', entryNumber: 1 },
      { memberId: 'b', entryNumber: 3 },
      { memberId: 'c', entryNumber: 2 },
    ];
    const winnerIds = [0, 1, 2, 3, 4, 5].map(
      (index) =>
        selectWinningEntries(entries, 1, (length) => {
          expect(length).toBe(6);
          return index;
        })[0]?.memberId,
    );
    expect(winnerIds).toEqual(['a', 'b', 'b', 'b', 'c', 'c']);
  });

  it('selects as many distinct members as requested, or all of them', () => {
    const entriesArbitrary = fc.array(fc.record({ entryNumber: fc.integer({ min: 1, max: 100 }) }));
    fc.assert(
      fc.property(entriesArbitrary, fc.integer({ min: 1, max: 15 }), (entries, winnerCount) => {
        const winningEntries = selectWinningEntries(entries, winnerCount, randomInt);
        expect(winningEntries).toHaveLength(Math.min(winnerCount, entries.length));
        expect(new Set(winningEntries).size).toBe(winningEntries.length);
      }),
    );
  });
});
