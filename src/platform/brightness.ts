import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

/** Resolves to the function that restores the previous brightness. */
export async function raiseBrightness(): Promise<() => Promise<void>> {
  const previousBrightness = await getBrightnessAsync();
  await setBrightnessAsync(1);
  // Android overrides the window's brightness, and setting the old value would keep that override.
  return Platform.OS === 'android'
    ? restoreSystemBrightnessAsync
    : () => setBrightnessAsync(previousBrightness);
}
