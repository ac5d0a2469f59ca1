import { getInstallReferrerAsync } from 'expo-application';
import { Platform } from 'react-native';

/** The `referrer` parameter of the Google Play link that installed the app. Other platforms have none. */
export async function readInstallReferrer(): Promise<string> {
  return Platform.OS === 'android' ? getInstallReferrerAsync() : '';
}
