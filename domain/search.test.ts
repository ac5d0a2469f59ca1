import { describe, expect, it } from 'vitest';

import { buildActiveProfilesQuery } from './members/queries';
import { addSearchFilter, createSearchPredicate, createSearchTokens } from './search';

const document = {
  searchTokens: createSearchTokens('IŞIK Founders’ Café', 'İstanbul Çekoslovakyalılaştıramadıklarımız'),
};

describe('search', () => {
  it.each([
    'istanbul',
    'ISTANBUL',
    'ıstanbul',
    'isik',
    'ışık',
    '  cafe   İST ',
    "founders'",
    'çekoslovakyalılaştıramadık',
    '',
  ])('matches %j', (searchText) => {
    expect(createSearchPredicate(searchText)(document)).toBe(true);
  });

  it.each(['london', 'isik london', 'tanbul'])('does not match %j', (searchText) => {
    expect(createSearchPredicate(searchText)(document)).toBe(false);
  });

  it('queries only the longest word', () => {
    expect(addSearchFilter(buildActiveProfilesQuery(), 'Su İpek').filters).toEqual([
      ['searchTokens', 'array-contains', 'ipek'],
    ]);
  });
});
