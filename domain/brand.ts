/** The colours that the app shares with mail and web pages. */
export const BRAND_COLORS = {
  background: '#0A0A0A',
  surface: '#111111',
  surfaceRaised: '#1A1A1A',
  border: '#2A2A2A',
  accent: '#D4AF37',
  accentSelected: '#FFD700',
  textPrimary: '#F5F5F5',
  textSecondary: '#CFCFCF',
  textMuted: '#9BA1A6',
  plum: '#4A1D5E',
  plumDark: '#1B0D2A',
} as const;

/** The mimosa mark, in a 64 by 64 view box. */
export const LOGO_GEOMETRY = {
  stemPath: 'M20 60C24 44 30 28 42 12M26.5 40 17 31M30.5 31 24 18M28.5 35.5 46 30M24.5 46 39 45',
  stemWidth: 1.6,
  circles: [
    { cx: 44, cy: 10, r: 6.5, fill: BRAND_COLORS.accentSelected },
    { cx: 23, cy: 15, r: 5.5, fill: BRAND_COLORS.accent },
    { cx: 49, cy: 29, r: 6, fill: BRAND_COLORS.accent },
    { cx: 14, cy: 29, r: 5, fill: BRAND_COLORS.accentSelected },
    { cx: 42, cy: 45, r: 4.5, fill: BRAND_COLORS.accentSelected },
  ],
} as const;

export function renderLogoSvg(size: number): string {
  const { stemPath, stemWidth, circles } = LOGO_GEOMETRY;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 64 64" aria-hidden="true">`,
    `<path d="${stemPath}" fill="none" stroke="${BRAND_COLORS.accent}" stroke-width="${stemWidth}" stroke-linecap="round"/>`,
    ...circles.map(({ cx, cy, r, fill }) => `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}"/>`),
    '</svg>',
  ].join('');
}
