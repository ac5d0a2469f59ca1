import { randomUUID } from 'node:crypto';

import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';

import type { SessionGrant } from '@domain/auth/contracts';
import type { Member } from '@domain/members/member';

const CONFLICT_ERROR_CODES = ['auth/email-already-exists', 'auth/uid-already-exists'];

/**
 * Gives the member's own Auth user her verified email. Firebase lets anybody register, or rename a user
 * to, an unverified address; such a user is moved to an undeliverable one and keeps only its own uid.
 */
export async function claimAuthEmail(auth: Auth, { id: uid, email }: Member): Promise<void> {
  const { users } = await auth.getUsers([{ uid }, { email }]);
  const ownUser = users.find((user) => user.uid === uid);
  if (ownUser?.email === email) return;

  const conflictingUser = users.find((user) => user.uid !== uid);
  if (conflictingUser !== undefined) {
    logger.warn(`Auth user ${conflictingUser.uid} held the email of member ${uid}.`);
    await auth.updateUser(conflictingUser.uid, {
      email: `${randomUUID()}@mimoza.invalid`,
      emailVerified: false,
    });
  }
  const identity = { email, emailVerified: true };
  await (ownUser === undefined ? auth.createUser({ uid, ...identity }) : auth.updateUser(uid, identity));
}

/** Precondition: the caller has proved that she is `member`. */
export async function grantSession(auth: Auth, member: Member): Promise<SessionGrant> {
  await claimAuthEmail(auth, member).catch((error: unknown) => {
    // Only a password needs the Auth email, so losing a race for it must not block this sign-in.
    if (!(error instanceof FirebaseAuthError && CONFLICT_ERROR_CODES.includes(error.code))) throw error;
    logger.warn(`Claiming the email of member ${member.id} conflicted with another request.`, error);
  });
  return { customToken: await auth.createCustomToken(member.id), memberId: member.id };
}
