import { useEffect, useMemo } from 'react';
import { z } from 'zod';

import { useCachedQuery, type QueryResult } from '@/hooks/useCachedQuery';
import { runInBackground } from '@/lib/logging';
import { useMember } from '@/lib/session/sessionStore';
import { defineMemberCache } from '@/lib/storage/memberStorage';
import { blockCollection, type Block } from '@domain/moderation/block';
import { buildOwnBlocksQuery } from '@domain/moderation/queries';

/** Kept apart from the result cache, where an eviction would reveal cached messages of a blocked member. */
const cachedBlocks = defineMemberCache('blocks', z.array(blockCollection.schema).nullable(), null);

export function useBlocks(): QueryResult<Block> {
  const result = useCachedQuery(buildOwnBlocksQuery(useMember().id), null);
  const { isLive, items } = result;
  useEffect(() => {
    if (isLive) runInBackground('Caching blocks', cachedBlocks.setValue([...items]));
  }, [isLive, items]);
  const cachedItems = isLive ? null : cachedBlocks.getValue();
  return cachedItems === null ? result : { ...result, items: cachedItems, status: 'ready' };
}

export function useBlockedMemberIds(): ReadonlySet<string> {
  const { items } = useBlocks();
  return useMemo(() => new Set(items.map(({ blockedMemberId }) => blockedMemberId)), [items]);
}
