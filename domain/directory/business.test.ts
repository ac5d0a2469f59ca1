import { expect, it } from 'vitest';

import { buildBusiness } from '@dev/seed/listingFactories';

import { createSearchPredicate } from '../search';

it('orders names without regard to case or diacritics', () => {
  const sortKeys = ['atelier', 'Çınar', 'Denge', 'İpek', 'Zeytin'].map(
    (name) => buildBusiness({ ownerId: null, name }).sortKey,
  );
  expect(sortKeys.toSorted()).toEqual(sortKeys);
});

it.each(['cinar', 'sourdough', 'coffee', 'food', 'yeme icme'])('finds a business by %j', (searchText) => {
  const business = buildBusiness({
    ownerId: null,
    name: 'Çınar',
    category: 'food',
    description: 'Sourdough bread.',
    offer: 'Free coffee',
  });
  expect(createSearchPredicate(searchText)(business)).toBe(true);
});
