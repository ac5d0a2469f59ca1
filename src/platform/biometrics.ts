import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';

import type { BiometricResult, Biometrics } from '@/lib/services/biometrics';

const ERROR_RESULTS: Partial<Record<LocalAuthenticationError, BiometricResult>> = {
  authentication_failed: 'failure',
  lockout: 'lockout',
  not_available: 'unavailable',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

export const deviceBiometrics: Biometrics = {
  async authenticateUser(prompt) {
    // An empty `fallbackLabel` hides the "Enter Password" button on iOS.
    const result = await authenticateAsync({ ...prompt, disableDeviceFallback: true, fallbackLabel: '' });
    return result.success ? 'success' : (ERROR_RESULTS[result.error] ?? 'cancel');
  },
};
