import { useEffect, useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/components/Layout';
import { runInBackground } from '@/lib/logging';
import { hideToast } from '@/lib/overlays/toast';
import { useSessionStore } from '@/lib/session/sessionStore';
import { useStoredValue } from '@/lib/storage/storedValue';
import { setAppSwitcherProtection } from '@/platform/appSwitcher';

import { LockScreen } from '../screens/LockScreen';
import { watchAppState } from '../services/watchAppState';
import { lockPreference, useLockStore } from '../store/lockStore';

/** `inert` takes the content out of a browser's tab order. */
const HIDDEN_CONTENT_PROPS = { 'aria-hidden': true, inert: true };

function useAppSwitcherProtection(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return undefined;
    runInBackground('Hiding the app switcher preview', setAppSwitcherProtection(true));
    return () => runInBackground('Restoring the app switcher preview', setAppSwitcherProtection(false));
  }, [isEnabled]);
}

/** Mounts `children` at the first unlock. A later lock hides them, so that they keep their state. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const isEnabled = useStoredValue(lockPreference);
  const isLocked = useLockStore(({ isVerified }) => isEnabled && !isVerified);
  const [isContentMounted, setIsContentMounted] = useState(!isLocked);
  if (!isLocked && !isContentMounted) setIsContentMounted(true);

  useEffect(() => watchAppState(), []);
  useAppSwitcherProtection(isEnabled);
  useLayoutEffect(() => {
    useSessionStore.setState({ isLocked });
    if (!isLocked) return;
    Keyboard.dismiss();
    hideToast();
  }, [isLocked]);

  return (
    <View style={layoutStyles.fill}>
      <View
        // Flattening this view while it is unlocked would move the native screens to another parent.
        collapsable={false}
        {...(isLocked && HIDDEN_CONTENT_PROPS)}
        style={[layoutStyles.fill, isLocked && styles.hidden]}
      >
        {isContentMounted && children}
      </View>
      {isLocked && <LockScreen />}
    </View>
  );
}

// `display: 'none'` would discard native views and their scroll positions.
const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
