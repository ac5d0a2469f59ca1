import { getCapabilitiesContract } from '@domain/capabilities/contracts';
import type { StoredDocument } from '@domain/collection';
import { memberCollection, type Member } from '@domain/members/member';

import type { Unsubscribe } from '../backend/backend';
import { callFunction } from '../backend/callFunction';
import { parseDocument } from '../backend/documents';
import { retryConnection, useConnectionStore } from '../connection';
import { logError, runInBackground } from '../logging';
import { getServices } from '../services';
import { eraseDurableValues, eraseMemberCaches } from '../storage/memberStorage';
import { eraseCachedResults } from '../storage/resultCache';
import { signOut } from './sessionActions';
import { getMember, storedMember, useSessionStore } from './sessionStore';

/** On a network that drops packets, Auth takes up to a minute to report its stored user. */
const AUTH_RESTORE_TIMEOUT_MS = 5000;
/** Longer than the 10 s that Firestore allows a connection attempt. */
const RETRY_INTERVAL_MS = 15_000;

function setServerReachable(isServerReachable: boolean): void {
  useConnectionStore.setState({ isServerReachable });
}

function isActiveAdmin(member: Member | null): boolean {
  return member?.role === 'admin' && member.status === 'active';
}

async function applyMemberDocument(userId: string, document: StoredDocument | null): Promise<void> {
  if (document === null) await Promise.all([signOut(), eraseDurableValues(userId)]);
  const member = parseDocument(memberCollection, document);
  if (member === null) return;
  // An admin's cached results hold other members' email addresses, orders and reports.
  const isDemoted = isActiveAdmin(getMember()) && !isActiveAdmin(member);
  await Promise.all([
    isDemoted ? eraseCachedResults() : Promise.resolve(),
    eraseMemberCaches(userId),
    storedMember.setValue(member),
  ]);
}

/** This listener also tells whether the server is reachable. */
function watchMember(userId: string): Unsubscribe {
  let hasFailed = false;
  const subscribeToMember = (): Unsubscribe =>
    getServices().backend.subscribeToDocument(`${memberCollection.path}/${userId}`, {
      onSnapshot(document, isFromCache) {
        setServerReachable(!isFromCache);
        if (!isFromCache) runInBackground('Storing the member', applyMemberDocument(userId, document));
      },
      onError(error) {
        logError('The member listener', error);
        hasFailed = true;
        setServerReachable(false);
      },
    });
  let unsubscribe = subscribeToMember();
  const retryTimer = setInterval(() => {
    const { hasNetwork, isServerReachable } = useConnectionStore.getState();
    if (hasFailed) unsubscribe = subscribeToMember();
    else if (hasNetwork && !isServerReachable) retryConnection();
    hasFailed = false;
  }, RETRY_INTERVAL_MS);
  return () => {
    clearInterval(retryTimer);
    unsubscribe();
  };
}

/** Without credentials she keeps her cached tickets until the server is reachable and she can sign in again. */
function endSessionWhenReachable(): Unsubscribe {
  let isStopped = false;
  async function probeServer(): Promise<void> {
    setServerReachable(getMember() === null);
    if (getMember() === null) return;
    await callFunction(getCapabilitiesContract, {}, { maxAttemptCount: 1 });
    if (isStopped) return;
    setServerReachable(true);
    await storedMember.removeValue();
  }
  const startProbe = (): void => runInBackground('Probing the server', probeServer());
  // An explicit sign-out removes the stored member before the first timer fires.
  const firstTimer = setTimeout(startProbe);
  const retryTimer = setInterval(startProbe, RETRY_INTERVAL_MS);
  return () => {
    isStopped = true;
    clearTimeout(firstTimer);
    clearInterval(retryTimer);
  };
}

export function watchSession(): Unsubscribe {
  const restoreTimer = setTimeout(() => setServerReachable(getMember() === null), AUTH_RESTORE_TIMEOUT_MS);
  let stopCurrentWatch: Unsubscribe = () => clearTimeout(restoreTimer);
  const unsubscribe = getServices().backend.subscribeToAuth((userId) => {
    stopCurrentWatch();
    useSessionStore.setState({ userId });
    stopCurrentWatch = userId === null ? endSessionWhenReachable() : watchMember(userId);
  });
  return () => {
    unsubscribe();
    stopCurrentWatch();
  };
}
