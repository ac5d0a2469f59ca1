export type BiometricResult = 'success' | 'failure' | 'lockout' | 'cancel';

export interface Biometrics {
  checkAvailability: () => Promise<boolean>;
  authenticateUser: (prompt: { promptMessage: string; cancelLabel: string }) => Promise<BiometricResult>;
}
