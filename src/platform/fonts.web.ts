import { loadAsync } from 'expo-font';

import { FONT_SOURCES } from '@/constants/fontSources';
import { runInBackground } from '@/lib/logging';

/** A browser redraws text when its font arrives, so the first render does not wait. */
export function loadFonts(): Promise<void> {
  runInBackground('Loading fonts', loadAsync(FONT_SOURCES));
  return Promise.resolve();
}
