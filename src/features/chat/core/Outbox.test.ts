import fc from 'fast-check';

import { buildNewestMessagesQuery } from '@domain/chat/queries';
import { createFirebaseError, FakeBackend } from '@test/native/FakeBackend';

import { Outbox } from './Outbox';

jest.mock('@/lib/logging', () => ({ ...jest.requireActual('@/lib/logging'), logError: jest.fn() }));

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function buildEntry(body: string, overrides = {}) {
  const content = { clientMessageId: body, conversationId: 'group', body, imageUrl: null, pickedImage: null };
  return { ...content, queuedAt: new Date(), status: 'queued', ...overrides };
}

/** Each write takes the next of `faults`: whether it commits, and how its promise ends. */
function createFixture(faults = []) {
  const server = new FakeBackend();
  const state = { entries: [], isSignedIn: true, resolvePendingWrite: null };
  const dependencies = {
    senderId: 'defne',
    backend: {
      fetchQuery: (spec) => server.fetchQuery(spec),
      async addDocument(path, fields) {
        const { isCommitted = true, outcome = 'acknowledged' } = faults.shift() ?? {};
        if (isCommitted) await server.addDocument(path, fields);
        if (outcome === 'pending') await new Promise((resolve) => (state.resolvePendingWrite = resolve));
        else if (outcome !== 'acknowledged') throw createFirebaseError(outcome);
      },
    },
    storedEntries: {
      getValue: () => state.entries,
      updateValue: async (computeEntries) => void (state.entries = computeEntries(state.entries)),
    },
    isSenderSignedIn: () => state.isSignedIn,
    isConnected: () => true,
    uploadImage: jest.fn(async ({ id }) => `media://${id}`),
    discardImage: jest.fn(),
  };
  const listStoredBodies = async () =>
    (await server.fetchQuery({ ...buildNewestMessagesQuery('group'), orderBy: [], limit: 100 })).map(
      ({ body }) => body,
    );
  return { state, dependencies, listStoredBodies, outbox: new Outbox(dependencies) };
}

test('stores each message once and in order, for any sequence of failures and restarts', async () => {
  const faultArbitrary = fc.oneof(
    fc.constant({}),
    fc.constant({ isCommitted: true, outcome: 'permission-denied' }),
    fc.record({ isCommitted: fc.boolean(), outcome: fc.constantFrom('unavailable', 'pending') }),
  );
  const bodies = Array.from({ length: 50 }, (_, index) => `message-${index}`);
  await fc.assert(
    fc.asyncProperty(fc.array(faultArbitrary, { maxLength: 60, size: 'max' }), async (faults) => {
      const { state, dependencies, listStoredBodies, ...fixture } = createFixture([...faults]);
      let { outbox } = fixture;
      for (const body of bodies) await outbox.enqueueEntry(buildEntry(body));
      for (let attemptIndex = 0; attemptIndex <= faults.length; attemptIndex++) {
        await flushPromises();
        // A write that never settles ends with the process.
        if (state.resolvePendingWrite !== null) outbox = new Outbox(dependencies);
        state.resolvePendingWrite = null;
        outbox.flushEntries();
      }
      expect(await listStoredBodies()).toEqual(bodies);
      expect(state.entries).toEqual([]);
    }),
    { numRuns: 40 },
  );
});

test('neither repeats nor discards a write in flight', async () => {
  const { outbox, state, listStoredBodies } = createFixture([{ isCommitted: false, outcome: 'pending' }]);
  const entry = buildEntry('first');
  await outbox.enqueueEntry(entry);
  outbox.retryEntry(entry);
  outbox.retryEntry(entry);
  await flushPromises();
  expect(await listStoredBodies()).toEqual([]);
  expect(outbox.discardEntry(entry)).toBe(false);
  expect(state.entries).toEqual([entry]);
});

test('keeps a refused message, sends the next, and repeats it only on request', async () => {
  const { outbox, state, listStoredBodies } = createFixture([
    { isCommitted: false, outcome: 'permission-denied' },
  ]);
  for (const body of ['first', 'second']) await outbox.enqueueEntry(buildEntry(body));
  await flushPromises();
  outbox.flushEntries();
  await flushPromises();
  expect(state.entries).toMatchObject([{ body: 'first', status: 'refused' }]);

  outbox.retryEntry(state.entries[0]);
  await flushPromises();
  expect(await listStoredBodies()).toEqual(['second', 'first']);
});

test('uploads an image once when its message is repeated, then discards the file', async () => {
  const { outbox, dependencies, listStoredBodies } = createFixture([
    { isCommitted: false, outcome: 'unavailable' },
  ]);
  await outbox.enqueueEntry(buildEntry('caption', { pickedImage: { id: 'photo' } }));
  await flushPromises();
  expect(dependencies.discardImage).not.toHaveBeenCalled();
  outbox.flushEntries();
  await flushPromises();
  expect(await listStoredBodies()).toEqual(['caption']);
  expect(dependencies.uploadImage).toHaveBeenCalledTimes(1);
  expect(dependencies.discardImage).toHaveBeenCalledWith({ id: 'photo' });
});

test('stops at sign-out and resumes at her next sign-in', async () => {
  const { outbox, state, listStoredBodies } = createFixture([{ outcome: 'pending' }]);
  for (const body of ['first', 'second']) await outbox.enqueueEntry(buildEntry(body));
  await flushPromises();
  state.isSignedIn = false;
  state.resolvePendingWrite();
  await flushPromises();
  expect(state.entries).toHaveLength(2);
  expect(await listStoredBodies()).toEqual(['first']);

  state.isSignedIn = true;
  outbox.flushEntries();
  await flushPromises();
  expect(await listStoredBodies()).toEqual(['first', 'second']);
});
