import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';

import { LOOPBACK_HOST } from '@dev/environment';
import { buildMember } from '@dev/seed/factories';

import { testEnvironment } from '../environment';

const MEMBER_OVERRIDES = {
  pending: { status: 'pending' },
  // The role and tier prove that suspension overrides both.
  suspended: { status: 'suspended', role: 'admin', tier: 'vip' },
  member: {},
  otherMember: {},
  vip: { tier: 'vip' },
  lapsedVip: { tier: 'vip', vipExpiresAt: new Date(0) },
  admin: { role: 'admin' },
} as const;

/** Each actor's uid is her name. `nonMember` is signed in but has no member document. */
export type Actor = keyof typeof MEMBER_OVERRIDES | 'guest' | 'nonMember';
export const ACTIVE_ACTORS: Actor[] = ['member', 'otherMember', 'vip', 'lapsedVip', 'admin'];
export const ALL_ACTORS: Actor[] = ['guest', 'nonMember', 'pending', 'suspended', ...ACTIVE_ACTORS];

export const SIGN_IN_TIME = new Date('2026-06-01T12:00:00Z');

/** Gives the calling test file its own emulator project with the real rules and one member per actor. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;
  const clients = new Map();

  function writeFixture(path: string, data: object) {
    return environment.withSecurityRulesDisabled((context) => context.firestore().doc(path).set(data));
  }

  function getClient(actor: Actor) {
    if (!clients.has(actor)) {
      const context =
        actor === 'guest'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor, { auth_time: SIGN_IN_TIME.getTime() / 1000 });
      clients.set(actor, context.firestore());
    }
    return clients.get(actor);
  }

  beforeAll(async () => {
    // The SDK logs every denied write, and these tests expect hundreds.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID()}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: testEnvironment.getPort('firestore'),
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    for (const [id, overrides] of Object.entries(MEMBER_OVERRIDES)) {
      await writeFixture(`members/${id}`, buildMember({ id, ...overrides }));
    }
  });
  afterAll(() => environment.cleanup());

  return { getClient, writeFixture };
}

export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
