import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';

import type { StackParams } from '@/lib/routes';

import { HOME_ROUTES, type Audience } from './audience';
import { listScreens, listTabs } from './registry';

function mapPaths(routes: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

/** Gives the browser its address bar and history. Shared links go through the pending destination instead. */
export function createLinking(audience: Audience): LinkingOptions<StackParams> {
  const initialRouteName = HOME_ROUTES[audience];
  const tabScreens = initialRouteName === 'Tabs' && { Tabs: { screens: mapPaths(listTabs()) } };
  return {
    enabled: Platform.OS === 'web',
    prefixes: [],
    config: { initialRouteName, screens: { ...tabScreens, ...mapPaths(listScreens(audience)) } },
  };
}
