import { AppState } from 'react-native';

import type { Unsubscribe } from '@/lib/backend/backend';
import { isSystemPromptActive } from '@/lib/systemPrompt';
import { MINUTE_MS } from '@domain/time/durations';

import { resetVerification } from '../store/lockStore';

/** A picker or share sheet that stays open for longer was probably left behind for another app. */
const MAX_SYSTEM_PROMPT_DURATION_MS = 5 * MINUTE_MS;

/** Requires a new unlock after the member has left the app. `inactive` is only an interruption. */
export function watchAppState(): Unsubscribe {
  let promptDeadlineMs = Infinity;
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      if (isSystemPromptActive()) promptDeadlineMs = Date.now() + MAX_SYSTEM_PROMPT_DURATION_MS;
      else resetVerification();
    } else if (appState === 'active') {
      if (Date.now() > promptDeadlineMs) resetVerification();
      promptDeadlineMs = Infinity;
    }
  });
  return () => subscription.remove();
}
