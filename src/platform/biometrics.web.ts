import type { Biometrics } from '@/lib/services/biometrics';

/** A browser has no local biometric prompt. */
export const deviceBiometrics: Biometrics = { authenticateUser: () => Promise.resolve('unavailable') };
