import { loadAsync } from 'expo-font';

import { FONT_SOURCES } from '@/constants/fontSources';

export function loadFonts(): Promise<void> {
  return loadAsync(FONT_SOURCES);
}
