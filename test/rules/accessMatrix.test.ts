import { describe, expect, it } from 'vitest';

import { ACTIVE_ACTORS, ALL_ACTORS, isAllowed, setUpRulesEnvironment } from './rulesEnvironment';

const OWNER_AND_ADMIN = ['member', 'admin'];
const OWNED_COLLECTIONS = ['tickets', 'orders', 'waitlistEntries', 'raffleEntries', 'subscriptions'];
const PRIVATE_COLLECTIONS = ['notifications', 'blocks'];
const ADMIN_COLLECTIONS = ['referrals', 'reports', 'scans', 'auditLog'];
const SERVER_COLLECTIONS = [
  'accountDeletions',
  'deliveries',
  'deviceTokens',
  'emailCodes',
  'eventCancellations',
  'eventNotices',
  'media',
  'mediaContents',
  'passkeyChallenges',
  'passkeys',
  'rateLimits',
];

/** Each row is listed with an equality filter on every field of its `data`. */
const ACCESS_MATRIX = [
  { path: 'profiles/member', readers: ACTIVE_ACTORS },
  { path: 'events/published', data: { status: 'published', vipOnly: false }, readers: ACTIVE_ACTORS },
  { path: 'events/vipOnly', data: { status: 'published', vipOnly: true }, readers: ['vip', 'admin'] },
  { path: 'events/draft', data: { status: 'draft', vipOnly: false }, readers: ['admin'] },
  { path: 'events/cancelled', data: { status: 'cancelled', vipOnly: false }, readers: ['admin'] },
  { path: 'events/published/holders/member', readers: [] },
  { path: 'events/published/seatHolds/member', readers: [] },
  { path: 'raffles/open', data: { vipOnly: false }, readers: ACTIVE_ACTORS },
  { path: 'raffles/vipOnly', data: { vipOnly: true }, readers: ['vip', 'admin'] },
  { path: 'jobs/open', data: { posterId: 'member', status: 'open' }, readers: ACTIVE_ACTORS },
  { path: 'jobs/closed', data: { posterId: 'member', status: 'closed' }, readers: OWNER_AND_ADMIN },
  { path: 'jobs/removed', data: { posterId: 'member', status: 'removed' }, readers: OWNER_AND_ADMIN },
  { path: 'businesses/listed', data: { ownerId: 'member', status: 'listed' }, readers: ACTIVE_ACTORS },
  { path: 'businesses/pending', data: { ownerId: 'member', status: 'pending' }, readers: OWNER_AND_ADMIN },
  { path: 'businesses/hidden', data: { ownerId: 'member', status: 'hidden' }, readers: OWNER_AND_ADMIN },
  ...OWNED_COLLECTIONS.map((name) => ({ path: `${name}/member`, readers: OWNER_AND_ADMIN })),
  ...PRIVATE_COLLECTIONS.map((name) => ({ path: `${name}/member`, readers: ['member'] })),
  ...ADMIN_COLLECTIONS.map((name) => ({ path: `${name}/member`, readers: ['admin'] })),
  ...SERVER_COLLECTIONS.map((name) => ({ path: `${name}/member`, readers: [] })),
];

const { getClient, writeFixture } = setUpRulesEnvironment();

async function listAllowedActors(path, data) {
  const allowedActors = { get: [], list: [], create: [], update: [], delete: [] };
  for (const actor of ALL_ACTORS) {
    const reference = getClient(actor).doc(path);
    const query = Object.entries(data).reduce(
      (partialQuery, [field, value]) => partialQuery.where(field, '==', value),
      reference.parent,
    );
    const requests = {
      get: () => reference.get(),
      list: () => query.limit(20).get(),
      create: () => reference.parent.doc('created').set(data),
      update: () => reference.update({ role: 'admin', tier: 'vip', status: 'active' }),
      delete: () => reference.delete(),
    };
    for (const [operation, sendRequest] of Object.entries(requests)) {
      if (await isAllowed(sendRequest())) allowedActors[operation].push(actor);
    }
  }
  return allowedActors;
}

describe('firestore.rules', () => {
  const NO_WRITERS = { create: [], update: [], delete: [] };

  it.each(ACCESS_MATRIX)(
    'limits $path to its readers',
    async ({ path, data = { memberId: 'member' }, readers }) => {
      await writeFixture(path, data);
      expect(await listAllowedActors(path, data)).toEqual({ get: readers, list: readers, ...NO_WRITERS });
    },
  );

  it('limits a member document to herself and admins, and lets neither write a role or tier', async () => {
    expect(await listAllowedActors('members/member', { authSubject: 'member' })).toEqual({
      get: OWNER_AND_ADMIN,
      list: ['admin'],
      ...NO_WRITERS,
    });
  });

  it.each(['pending', 'suspended', 'nonMember'])(
    'lets %s read but not write her member document',
    async (actor) => {
      const reference = getClient(actor).doc(`members/${actor}`);
      expect(await isAllowed(reference.get())).toBe(true);
      expect(await isAllowed(reference.set({ status: 'active', role: 'admin' }))).toBe(false);
    },
  );

  it.each([...OWNED_COLLECTIONS, ...PRIVATE_COLLECTIONS])(
    'hides her own %s from a suspended member',
    async (name) => {
      await writeFixture(`${name}/suspended`, { memberId: 'suspended' });
      expect(await isAllowed(getClient('suspended').doc(`${name}/suspended`).get())).toBe(false);
    },
  );

  it.each(['events', 'raffles', 'jobs', 'businesses', ...OWNED_COLLECTIONS, ...PRIVATE_COLLECTIONS])(
    'refuses a member an unconstrained list of %s',
    async (name) => {
      expect(await isAllowed(getClient('member').collection(name).limit(20).get())).toBe(false);
    },
  );

  it.each([
    { status: 'published', vipOnly: true },
    { status: 'cancelled', vipOnly: false },
  ])('lets only an active holder get the event %o', async (event) => {
    const path = `events/held-${event.status}`;
    await writeFixture(path, event);
    for (const holder of ['lapsedVip', 'suspended']) await writeFixture(`${path}/holders/${holder}`, {});
    expect((await listAllowedActors(path, event)).get).toEqual(
      event.vipOnly ? ['vip', 'lapsedVip', 'admin'] : ['lapsedVip', 'admin'],
    );
  });
});
