import { create } from 'zustand';

import type { BiometricResult, Biometrics } from '@/lib/services/biometrics';

interface PendingPrompt {
  message: string;
  resolveResult: (result: BiometricResult) => void;
}

export const usePromptStore = create<{ prompt: PendingPrompt | null }>(() => ({ prompt: null }));

export function answerPrompt(result: BiometricResult): void {
  usePromptStore.getState().prompt?.resolveResult(result);
  usePromptStore.setState({ prompt: null });
}

export const fakeBiometrics: Biometrics = {
  authenticateUser({ promptMessage }) {
    answerPrompt('cancel');
    return new Promise((resolveResult) =>
      usePromptStore.setState({ prompt: { message: promptMessage, resolveResult } }),
    );
  },
};
