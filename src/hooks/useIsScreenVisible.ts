import { useIsFocused } from '@react-navigation/native';

import { useSessionStore } from '@/lib/session/sessionStore';

import { useIsAppActive } from './useIsAppActive';

/** Whether the member can see this screen: it is on top, and the app is in the foreground and unlocked. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isLocked = useSessionStore((state) => state.isLocked);
  return isFocused && isAppActive && !isLocked;
}
