import { unlockAfterSignIn } from '@/features/lock';
import type { Backend } from '@/lib/backend/backend';
import { signIn, signOut } from '@/lib/session/sessionActions';
import { getMember } from '@/lib/session/sessionStore';
import type { SessionGrant } from '@domain/auth/contracts';

export function startSession(authenticateUser: (backend: Backend) => Promise<string>): Promise<void> {
  return signIn(async (backend) => {
    const userId = await authenticateUser(backend);
    unlockAfterSignIn();
    return userId;
  });
}

/** Signs another member out first, so that her caches and device token are removed. */
export async function startGrantedSession({ customToken, memberId }: SessionGrant): Promise<void> {
  const currentMember = getMember();
  if (currentMember !== null && currentMember.id !== memberId) await signOut();
  await startSession((backend) => backend.signInWithToken(customToken));
}
