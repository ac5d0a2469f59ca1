import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app's preview in the app switcher. On Android this also blocks screenshots. */
export function setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'android') return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}
