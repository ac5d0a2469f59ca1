import { useEffect } from 'react';
import { z } from 'zod';

import { subscribeToDocument } from '@/lib/backend/documents';
import { logError, runInBackground } from '@/lib/logging';
import { useIsAuthenticated } from '@/lib/session/sessionStore';
import { useDeviceStorage } from '@/lib/storage/deviceStorage';
import { defineMemberCache } from '@/lib/storage/memberStorage';
import { profileCollection, profileSchema, type Profile } from '@domain/members/member';

const MAX_CACHED_PROFILE_COUNT = 200;

/** One entry for all profiles, so that a long list of names does not evict other cached results. */
const cachedProfiles = defineMemberCache(
  'profiles',
  z.array(z.tuple([z.string(), profileSchema.nullable()])),
  [],
);

function findProfile(memberId: string | null): Profile | null | undefined {
  return memberId === null ? null : cachedProfiles.getValue().find(([id]) => id === memberId)?.[1];
}

async function storeProfile(memberId: string, profile: Profile | null): Promise<void> {
  if (JSON.stringify(findProfile(memberId)) === JSON.stringify(profile)) return;
  await cachedProfiles.updateValue((entries) => [
    [memberId, profile],
    ...entries.filter(([id]) => id !== memberId).slice(0, MAX_CACHED_PROFILE_COUNT - 1),
  ]);
}

/** Another member's live public profile: `undefined` while unknown, `null` when she has none. */
export function useProfile(memberId: string | null): Profile | null | undefined {
  const isAuthenticated = useIsAuthenticated();
  useEffect(() => {
    if (memberId === null || !isAuthenticated) return undefined;
    return subscribeToDocument(
      profileCollection,
      memberId,
      (profile) => runInBackground(`Caching profile ${memberId}`, storeProfile(memberId, profile)),
      (error) => logError(`Loading profile ${memberId}`, error),
    );
  }, [memberId, isAuthenticated]);
  return useDeviceStorage(() => findProfile(memberId));
}
