import { useEffect, useRef } from 'react';

import { runInBackground } from '@/lib/logging';
import { useOptionalMember } from '@/lib/session/sessionStore';

import { endRevokedSession } from '../services/passwordChange';

/** Firebase Auth notices a password change only at its next token refresh, up to an hour later. */
export function SessionRevocationListener(): null {
  const member = useOptionalMember();
  const previousMemberRef = useRef(member);

  useEffect(() => {
    const previousMember = previousMemberRef.current;
    previousMemberRef.current = member;
    if (!member?.sessionsValidSince || member.id !== previousMember?.id) return;
    if (member.sessionsValidSince.getTime() !== previousMember.sessionsValidSince?.getTime()) {
      runInBackground('Ending a revoked session', endRevokedSession(member.sessionsValidSince));
    }
  }, [member]);
  return null;
}
