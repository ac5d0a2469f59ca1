import { HttpsError } from 'firebase-functions/https';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { seedClub } from '@dev/seed';
import { TEST_LOGINS, type TestLoginName } from '@dev/testLogins';
import { SERVER_FEATURES } from '@server/serverFeatures';

import { CALLABLE_TABLE, OWNED_DOCUMENT_ID } from './callableTable';
import { createTestServer, type TestServer } from './testServer';

const definitions = SERVER_FEATURES.flatMap(({ callables = [] }) => callables);
const cases = definitions.map((definition) => [definition.contract.name, definition] as const);

/** In calling order, so that the non-owner (`newcomer`) finds the owner's documents unchanged. */
const ACTORS = ['guest', 'newcomer', 'pending', 'suspended', 'standard', 'admin'] as const;

const INACTIVE_REFUSALS = {
  guest: 'sign_in_required',
  pending: 'member_not_active',
  suspended: 'member_not_active',
};
const ACCESS_REFUSALS = {
  guest: {},
  account: { guest: 'sign_in_required' },
  member: INACTIVE_REFUSALS,
  admin: { ...INACTIVE_REFUSALS, newcomer: 'admin_required', standard: 'admin_required' },
};

const MALFORMED_VALUES = [
  'A'.repeat(2_000_000),
  Array.from({ length: 50_000 }, () => 'id'),
  { nested: [{}] },
  1e300,
];

async function getRefusal(
  server: TestServer,
  definition: (typeof definitions)[number],
  uid: string | null,
  data: unknown,
) {
  try {
    await definition.invoke(server.dependencies, {
      data,
      auth: uid === null ? null : { uid, signedInAt: new Date() },
      ipAddress: '127.0.0.1',
    });
    return null;
  } catch (error) {
    if (error instanceof HttpsError)
      return { code: error.code, reason: (error.details as { reason: string }).reason };
    throw error;
  }
}

async function seedOwnedDocuments({ firestore }: TestServer) {
  const memberId = TEST_LOGINS.standard.id;
  const [notification] = (await firestore.collection('notifications').where('memberId', '==', memberId).get())
    .docs;
  await firestore.doc(`notifications/${OWNED_DOCUMENT_ID}`).set(notification!.data());
  await firestore
    .doc(`media/${OWNED_DOCUMENT_ID}`)
    .set({ ownerId: memberId, purpose: 'photo', createdAt: new Date() });
  await firestore
    .doc(`passkeys/${OWNED_DOCUMENT_ID}`)
    .set({ memberId, name: 'Phone', credentialId: 'AAAA', publicKey: 'AAAA', createdAt: new Date() });
}

test('every callable has a row', () => {
  expect(cases.map(([name]) => name).sort()).toEqual(Object.keys(CALLABLE_TABLE).sort());
});

test.each(cases)('%s refuses exactly the callers that its row excludes', async (name, definition) => {
  const [access, input = {}, nonOwnerRefusal] = CALLABLE_TABLE[name]!;
  const server = createTestServer();
  await seedClub(server.dependencies);
  await seedOwnedDocuments(server);

  const refusals: Record<string, string> = {};
  for (const actor of ACTORS) {
    const reason = (
      await getRefusal(server, definition, TEST_LOGINS[actor as TestLoginName]?.id ?? null, input)
    )?.reason;
    const concernsOwnership = reason === nonOwnerRefusal && ['newcomer', 'standard'].includes(actor);
    if (reason && (concernsOwnership || Object.values(ACCESS_REFUSALS.admin).includes(reason)))
      refusals[actor] = reason;
  }
  expect(refusals).toEqual({ newcomer: nonOwnerRefusal, ...ACCESS_REFUSALS[access] });
});

test.each(cases)('%s refuses malformed and oversized input, and writes nothing', async (name, definition) => {
  const [, input = {}] = CALLABLE_TABLE[name]!;
  const server = createTestServer();
  const admin = await server.addMember({ role: 'admin' });
  const listVersions = async () => {
    const snapshots = await Promise.all(
      (await server.firestore.listCollections()).map((collection) => collection.get()),
    );
    return snapshots.flatMap(({ docs }) =>
      docs.map(({ ref, updateTime }) => [ref.path, updateTime.valueOf()]),
    );
  };
  const initialVersions = await listVersions();
  const { properties = {} } = z.toJSONSchema(definition.contract.input, {
    io: 'input',
    unrepresentable: 'any',
  });
  expect(definition.contract.input.safeParse(input).error).toBeUndefined();

  const acceptedInputs = [];
  for (const data of ['text', 7, [input]]) {
    if ((await getRefusal(server, definition, admin.id, data))?.code !== 'invalid-argument')
      acceptedInputs.push(typeof data);
  }
  for (const fieldName of Object.keys(properties)) {
    for (const [valueIndex, value] of MALFORMED_VALUES.entries()) {
      const refusal = await getRefusal(server, definition, admin.id, { ...input, [fieldName]: value });
      if (refusal?.code !== 'invalid-argument')
        acceptedInputs.push(`${fieldName} = MALFORMED_VALUES[${valueIndex}]`);
    }
  }
  expect(acceptedInputs).toEqual([]);
  expect(await listVersions()).toEqual(initialVersions);
  expect(server.sentMail).toEqual([]);
});
