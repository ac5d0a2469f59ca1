/** `unavailable`: the device has no usable face or fingerprint, or the app may not use it. */
export type BiometricResult = 'success' | 'failure' | 'lockout' | 'cancel' | 'unavailable';

export interface Biometrics {
  authenticateUser: (prompt: { promptMessage: string; cancelLabel: string }) => Promise<BiometricResult>;
}
