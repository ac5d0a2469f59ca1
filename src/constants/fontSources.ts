import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PlayfairDisplay_600SemiBold } from '@expo-google-fonts/playfair-display/600SemiBold';

import { fonts } from './theme';

export const FONT_SOURCES = {
  [fonts.display]: PlayfairDisplay_600SemiBold,
  [fonts.body]: Inter_400Regular,
  [fonts.bodyStrong]: Inter_600SemiBold,
};
