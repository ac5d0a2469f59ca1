import { Platform } from 'react-native';

import type { StandIn } from '../standIn';
import { FakeBiometricPrompt } from './FakeBiometricPrompt';
import { fakeBiometrics } from './fakeBiometrics';

/** A phone keeps its real prompt. */
export const biometricsStandIn: StandIn = {
  overrideServices: (services) =>
    Platform.OS === 'web' ? { ...services, biometrics: fakeBiometrics } : services,
  getOverlay: () => FakeBiometricPrompt,
};
