import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { Biometrics } from '@/lib/services/biometrics';

export const deviceBiometrics: Biometrics = {
  checkAvailability: () => isEnrolledAsync(),
  async authenticateUser({ promptMessage, cancelLabel }) {
    const result = await authenticateAsync({ promptMessage, cancelLabel, disableDeviceFallback: true });
    if (result.success) return 'success';
    if (result.error === 'lockout') return 'lockout';
    return result.error === 'authentication_failed' ? 'failure' : 'cancel';
  },
};
