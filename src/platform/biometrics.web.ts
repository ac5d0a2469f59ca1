import type { Biometrics } from '@/lib/services/biometrics';

/** A browser has no local biometric prompt. */
export const deviceBiometrics: Biometrics = {
  checkAvailability: () => Promise.resolve(false),
  authenticateUser: () => Promise.resolve('cancel'),
};
