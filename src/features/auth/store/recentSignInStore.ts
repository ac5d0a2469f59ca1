import { create } from 'zustand';

import { isRefusal } from '@/lib/errors';
import { getMember } from '@/lib/session/sessionStore';

export interface RecentSignInRequest {
  email: string;
  settleRequest: (isConfirmed: boolean) => void;
}

export const useRecentSignInStore = create<{ request: RecentSignInRequest | null }>(() => ({
  request: null,
}));

function requestRecentSignIn(email: string): Promise<boolean> {
  useRecentSignInStore.getState().request?.settleRequest(false);
  return new Promise((resolve) => {
    function settleRequest(isConfirmed: boolean): void {
      useRecentSignInStore.setState({ request: null });
      resolve(isConfirmed);
    }
    useRecentSignInStore.setState({ request: { email, settleRequest } });
  });
}

/**
 * Runs `action`. If the server requires a recent sign-in, the member confirms her identity in a sheet and
 * `action` runs again. Resolves to false when she cancels; any other failure of `action` rejects.
 */
export async function runWithRecentSignIn(action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
  } catch (error) {
    const member = getMember();
    if (member === null || !isRefusal(error, 'recent_sign_in_required')) throw error;
    if (!(await requestRecentSignIn(member.email))) return false;
    await action();
  }
  return true;
}
