import { expect, it } from 'vitest';

import { memberCollection, memberSchema } from '@domain/members/member';
import { createTestServer } from '@test/server/testServer';

import { readProjections } from './projections';

it.each([2, 3, 5])('reads the selected fields of four documents in pages of %i', async (limit) => {
  const server = createTestServer();
  const expectedProjections = ['a', 'b', 'c', 'd'].map((id) => ({ id, firstName: id.toUpperCase() }));
  await Promise.all(expectedProjections.map((fields) => server.addMember(fields)));

  const schema = memberSchema.pick({ id: true, firstName: true });
  expect(await readProjections(server.firestore, { collection: memberCollection, limit }, schema)).toEqual(
    expectedProjections,
  );
});
