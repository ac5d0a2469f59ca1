import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Decodes a screenshot of `element`, and measures the margin around the symbol in modules. */
export async function decodeQrCode(element: Locator) {
  const { data, width, height } = PNG.sync.read(await element.screenshot());
  const code = jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' });
  if (code === null) throw new Error('The screenshot holds no readable QR code.');
  const { topLeftCorner, bottomRightCorner } = code.location;
  const moduleSize = (bottomRightCorner.x - topLeftCorner.x) / (17 + 4 * code.version);
  const margins = [
    topLeftCorner.x,
    topLeftCorner.y,
    width - bottomRightCorner.x,
    height - bottomRightCorner.y,
  ];
  return { text: code.data, marginModuleCount: Math.min(...margins) / moduleSize };
}
