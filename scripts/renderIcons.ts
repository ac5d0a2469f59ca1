import { chromium } from '@playwright/test';

import { getChromiumOptions } from '@dev/stack/chromium';
import { BRAND_COLORS, renderLogoSvg } from '@domain/brand';

import { runScript } from './runScript';

const ICONS = [
  {
    name: 'icon',
    size: 1024,
    markSize: 680,
    style: `background: radial-gradient(at 80% 0, ${BRAND_COLORS.plum}, ${BRAND_COLORS.plumDark} 80%)`,
  },
  // Android masks an adaptive icon to its central 61%.
  { name: 'mark', size: 1024, markSize: 540, style: '' },
  // Android draws only the alpha channel of a notification icon.
  { name: 'notification', size: 96, markSize: 88, style: 'filter: brightness(0) invert(1)' },
];

runScript(async () => {
  const browser = await chromium.launch(getChromiumOptions());
  for (const { name, size, markSize, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}">${renderLogoSvg(markSize)}</div>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
