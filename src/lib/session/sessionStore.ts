import { createContext, use } from 'react';
import { create } from 'zustand';

import { memberSchema, type Member } from '@domain/members/member';

import { defineDeviceValue, useStoredValue } from '../storage/storedValue';

/** The last member document that the server sent. It opens the app before Auth has restored its user. */
export const storedMember = defineDeviceValue('member', memberSchema.nullable(), null);

interface SessionState {
  /** The Firebase Auth user, once Auth has reported one. */
  userId: string | null;
  /** While true, sheets stay hidden and the pending destination waits. */
  isLocked: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ userId: null, isLocked: false }));

export function getMember(): Member | null {
  return storedMember.getValue();
}

export function useOptionalMember(): Member | null {
  return useStoredValue(storedMember);
}

/** A context, so that a screen never renders without a member while it is being unmounted at sign-out. */
export const MemberContext = createContext<Member | null>(null);

/** Precondition: the component is rendered only while a member is signed in. */
export function useMember(): Member {
  const member = use(MemberContext);
  if (member === null) throw new Error('useMember was called without a signed-in member.');
  return member;
}

/** Whether requests carry the stored member's credentials. False from a cold start until Auth has loaded. */
export function isAuthenticated(): boolean {
  return getMember()?.id === useSessionStore.getState().userId;
}

export function useIsAuthenticated(): boolean {
  const memberId = useOptionalMember()?.id;
  return useSessionStore(({ userId }) => userId === memberId);
}
