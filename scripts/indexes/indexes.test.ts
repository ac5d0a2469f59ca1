import { expect, test } from 'vitest';

import { buildUnreadConversationsQuery } from '@domain/chat/queries';
import { buildUpcomingEventsQuery } from '@domain/events/queries';
import { buildDueDeliveriesQuery } from '@domain/notifications/queries';
import { addSearchFilter } from '@domain/search';
import { buildUnpaidOrdersQuery } from '@domain/ticketing/queries';

import committedConfig from '../../firestore.indexes.json';
import { createIndexConfig } from './createIndexConfig';
import { deriveIndex } from './deriveIndex';

const MAX_COMPOSITE_INDEX_COUNT = 200;

test('firestore.indexes.json serves every query; `npm run build:indexes` updates it', async () => {
  expect(committedConfig).toEqual(await createIndexConfig());
  expect(committedConfig.indexes.length).toBeLessThanOrEqual(MAX_COMPOSITE_INDEX_COUNT);
});

test('an index lists the filters, the explicit ordering, then the other range fields', () => {
  const index = deriveIndex(addSearchFilter(buildUpcomingEventsQuery('paid', false, new Date()), 'gala'));
  expect(index?.fields.map(({ fieldPath }) => fieldPath)).toEqual([
    'searchTokens',
    'status',
    'vipOnly',
    'startsAt',
    'endsAt',
    'priceMinor',
  ]);
});

test('equality-only and single-field queries need no composite index', () => {
  expect(deriveIndex(buildUnpaidOrdersQuery('id'))).toBeNull();
  expect(deriveIndex(buildDueDeliveriesQuery(new Date()))).toBeNull();
});

test('a collection group query gets that scope', () => {
  expect(deriveIndex(buildUnreadConversationsQuery('id'))).toMatchObject({
    collectionGroup: 'participants',
    queryScope: 'COLLECTION_GROUP',
  });
});
