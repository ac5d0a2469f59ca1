import type { TextStyle } from 'react-native';

import { BRAND_COLORS } from '@domain/brand';

export const colors = {
  ...BRAND_COLORS,
  accentSurface: '#1C190D',
  accentTile: '#292412',
  accentBorder: '#6F5D21',
  accentDim: '#A88B2D',
  accentPale: '#F3E2A0',
  disabledSurface: '#444444',
  onAccent: '#0A0A0A',
  avatar: '#21113A',
  success: '#4CC38A',
  successSurface: '#10291D',
  warning: '#FFB454',
  warningSurface: '#33230D',
  error: '#FF6B6B',
  errorSurface: '#2E1414',
  white: '#FFFFFF',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.72)',
  /** `background` at zero opacity; the keyword `transparent` would fade through grey on iOS. */
  backgroundClear: 'rgba(10, 10, 10, 0)',
} as const;
export type ColorName = keyof typeof colors;

export const tones = {
  neutral: { text: 'textSecondary', surface: 'border' },
  accent: { text: 'accent', surface: 'accentTile' },
  gold: { text: 'onAccent', surface: 'accent' },
  success: { text: 'success', surface: 'successSurface' },
  warning: { text: 'warning', surface: 'warningSurface' },
  error: { text: 'error', surface: 'errorSurface' },
} as const satisfies Record<string, { text: ColorName; surface: ColorName }>;
export type Tone = keyof typeof tones;

export const gradients = {
  ticket: ['#35164A', '#21113A', '#161327'],
  covers: [
    [BRAND_COLORS.plum, BRAND_COLORS.plumDark],
    ['#0F5257', '#081F24'],
    ['#6B1E3A', '#220A14'],
    ['#22336B', '#0C1128'],
  ],
} as const;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { control: 10, bubble: 14, card: 16, ticket: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, control: 48, bar: 56, maxFrameWidth: 480 } as const;

export const fonts = {
  display: 'PlayfairDisplay_600SemiBold',
  body: 'Inter_400Regular',
  bodyStrong: 'Inter_600SemiBold',
} as const;

/** Playfair Display defaults to old-style figures, in which 0 reads as o. */
const displayFont = { fontFamily: fonts.display, fontVariant: ['lining-nums'] } satisfies TextStyle;

export const textStyles = {
  wordmark: { ...displayFont, fontSize: 48, lineHeight: 58 },
  display: { ...displayFont, fontSize: 30, lineHeight: 37 },
  title: { ...displayFont, fontSize: 23, lineHeight: 29 },
  heading: { ...displayFont, fontSize: 19, lineHeight: 25 },
  verdict: { fontFamily: fonts.bodyStrong, fontSize: 27, lineHeight: 32 },
  figure: { fontFamily: fonts.bodyStrong, fontSize: 21, lineHeight: 27 },
  barTitle: { fontFamily: fonts.bodyStrong, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bodyStrong, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bodyStrong, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.body, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fonts.bodyStrong, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: fonts.bodyStrong, fontSize: 12, lineHeight: 16, letterSpacing: 1 },
  tabLabel: { fontFamily: fonts.body, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;
