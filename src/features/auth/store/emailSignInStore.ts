import { create } from 'zustand';

/** `memberId` is the member who has just signed in by code or link, until another feature has acted on it. */
export const useEmailSignInStore = create<{ memberId: string | null }>(() => ({ memberId: null }));
