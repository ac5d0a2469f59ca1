import { z } from 'zod';
import { create } from 'zustand';

import { defineDurableMemberValue, defineMemberCache } from '@/lib/storage/memberStorage';

export const MAX_FAILURE_COUNT = 3;

/** Survives sign-out, so that signing in again does not silently remove the protection. */
export const lockPreference = defineDurableMemberValue('isLockEnabled', z.boolean(), false);

/** Consecutive failed prompts. Stored, so that a restart grants no new attempts. */
export const storedFailureCount = defineMemberCache('lockFailureCount', z.number(), 0);

interface LockState {
  /** Whether the member has proved her identity since the app was last opened. */
  isVerified: boolean;
  /** Limits the automatic prompt to one per opening: closing a prompt makes the app active again. */
  hasPrompted: boolean;
}

export const useLockStore = create<LockState>(() => ({ isVerified: false, hasPrompted: false }));

export function markVerified(): void {
  useLockStore.setState({ isVerified: true });
}

export function resetVerification(): void {
  useLockStore.setState(useLockStore.getInitialState());
}
