import { useEffect, useRef } from 'react';

import { clearMediaCache } from '@/hooks/useMediaSource';
import { runInBackground } from '@/lib/logging';
import { useOptionalMember } from '@/lib/session/sessionStore';

/** Erases downloaded images when a member's session ends. */
export function MediaCacheEraser(): null {
  const memberId = useOptionalMember()?.id;
  const previousMemberIdRef = useRef(memberId);
  useEffect(() => {
    const previousMemberId = previousMemberIdRef.current;
    previousMemberIdRef.current = memberId;
    if (previousMemberId !== undefined && previousMemberId !== memberId) {
      runInBackground('Clearing the media cache', Promise.resolve().then(clearMediaCache));
    }
  }, [memberId]);
  return null;
}
