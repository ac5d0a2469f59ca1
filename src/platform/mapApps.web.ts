import { Linking } from 'react-native';

import { buildDirectionsUrl, type MapApp, type Venue } from '@domain/directions/mapUrls';

export function listMapApps(): Promise<MapApp[]> {
  return Promise.resolve(['browser']);
}

/** Opens a new tab. expo-linking would replace this one, and with it an offline Wallet. */
export async function openMapApp(mapApp: MapApp, venue: Venue): Promise<void> {
  await Linking.openURL(buildDirectionsUrl(mapApp, venue));
}
