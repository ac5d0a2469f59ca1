import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useMember } from '@/lib/session/sessionStore';
import { buildUnreadInboxQuery } from '@domain/notifications/queries';

export const MAX_BADGE_COUNT = 9;

/** Stops one above `MAX_BADGE_COUNT`, which bounds the documents read. */
export function useUnreadCount(): number {
  return useCachedQuery(buildUnreadInboxQuery(useMember().id, MAX_BADGE_COUNT + 1), 'notifications/unread')
    .items.length;
}
