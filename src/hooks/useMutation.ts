import { useRef, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useIsOffline } from '@/lib/connection';
import { ConnectionError, describeError, RefusalError } from '@/lib/errors';
import { logError } from '@/lib/logging';
import { showToast } from '@/lib/overlays/toast';

interface MutationOptions {
  /** With `inline`, the caller renders `errorMessage`, as a form does above its submit button. */
  errorDisplay?: 'toast' | 'inline';
  /** For actions that need no server. */
  allowsOffline?: boolean;
}

export interface Mutation<Arguments extends unknown[] = []> {
  runMutation: (...args: Arguments) => void;
  isPending: boolean;
  /** Pending or offline. */
  isDisabled: boolean;
  errorMessage: string | null;
}

/** Runs a user action once at a time, and translates its failure. */
export function useMutation<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  { errorDisplay = 'toast', allowsOffline = false }: MutationOptions = {},
): Mutation<Arguments> {
  const isBlocked = useIsOffline() && !allowsOffline;
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Two taps can arrive before the state update disables the button.
  const isRunningRef = useRef(false);

  async function runAction(args: Arguments): Promise<void> {
    if (isBlocked) throw new ConnectionError('The action needs a connection and the app is offline.');
    await action(...args);
  }

  function runMutation(...args: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    runAction(args)
      .catch((error: unknown) => {
        if (!(error instanceof RefusalError)) logError('A user action', error);
        const message = describeError(error);
        setErrorMessage(message);
        if (errorDisplay === 'toast') showToast(message, 'error');
        // iOS has no live regions, so VoiceOver would not read an inline error.
        else if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
      })
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  }

  return { runMutation, isPending, isDisabled: isPending || isBlocked, errorMessage };
}
