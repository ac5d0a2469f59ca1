import { memberCollection } from '@domain/members/member';

import type { Backend, Unsubscribe } from '../backend/backend';
import { fetchDocument } from '../backend/documents';
import { getErrorCode, RefusalError } from '../errors';
import { logError } from '../logging';
import { getServices } from '../services';
import { eraseMemberCaches } from '../storage/memberStorage';
import { storedMember } from './sessionStore';

const signOutTasks = new Set<() => Promise<void>>();

/** `task` runs before the credentials are removed. It must settle quickly, also offline. */
export function registerSignOutTask(task: () => Promise<void>): Unsubscribe {
  signOutTasks.add(task);
  return () => signOutTasks.delete(task);
}

/** Resolves once the member document has been read. An Auth user without one is refused. */
export async function signIn(authenticateUser: (backend: Backend) => Promise<string>): Promise<void> {
  const userId = await authenticateUser(getServices().backend);
  const member = await fetchDocument(memberCollection, userId).catch((error: unknown) => {
    // The session watcher can sign a user without a member document out before this read.
    if (getErrorCode(error) === 'permission-denied') return null;
    throw error;
  });
  if (member === null) throw new RefusalError('not_a_member');
}

export async function signOut(): Promise<void> {
  await Promise.all(
    [...signOutTasks].map((task) => task().catch((error: unknown) => logError('A sign-out task', error))),
  );
  await getServices().backend.signOut();
  await Promise.all([storedMember.removeValue(), eraseMemberCaches()]);
}
