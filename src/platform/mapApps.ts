import { canOpenURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { buildDirectionsUrl, type MapApp, type Venue } from '@domain/directions/mapUrls';

/** iOS answers only for the schemes that `LSApplicationQueriesSchemes` declares. */
const OPTIONAL_IOS_APPS = ['google', 'yandex', 'waze', 'citymapper'] as const;

export async function listMapApps(venue: Venue): Promise<MapApp[]> {
  if (Platform.OS === 'android') return ['android'];
  const installedFlags = await Promise.all(
    OPTIONAL_IOS_APPS.map((mapApp) => canOpenURL(buildDirectionsUrl(mapApp, venue))),
  );
  return ['apple', ...OPTIONAL_IOS_APPS.filter((_, index) => installedFlags[index])];
}

export async function openMapApp(mapApp: MapApp, venue: Venue): Promise<void> {
  await openURL(buildDirectionsUrl(mapApp, venue));
}
