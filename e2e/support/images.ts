import type { Locator, Page } from '@playwright/test';

/** The value of the photo's GPS map datum tag. */
export const LOCATION_MARKER = 'WGS-84 41.0422N 29.0083E';

/** An APP1 segment with orientation 6 (rotated by 90 degrees) and a GPS directory. */
function createExifSegment() {
  const datumLength = (LOCATION_MARKER.length + 1).toString(16).padStart(8, '0');
  const tiffHex = [
    '4d4d002a 00000008',
    '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
    `0001 0012 0002 ${datumLength} 00000038 00000000`,
  ].join('');
  const segment = Buffer.concat([
    Buffer.from('ffe10000', 'hex'),
    Buffer.from('Exif\0\0'),
    Buffer.from(tiffHex.replaceAll(' ', ''), 'hex'),
    Buffer.from(`${LOCATION_MARKER}\0`),
  ]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return segment;
}

/** A JPEG as a phone stores a portrait photo: 2400 by 1800 pixels, with a rotation and a location in its EXIF data. */
export async function createCameraPhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2400, height: 1800 });
    const context = canvas.getContext('2d')!;
    const sky = context.createLinearGradient(0, 0, 1400, 0);
    sky.addColorStop(0, '#27356f');
    sky.addColorStop(1, '#f59e62');
    context.fillStyle = sky;
    context.fillRect(0, 0, 1400, 1800);
    context.fillStyle = '#ffe9a8';
    context.arc(1280, 900, 260, 0, 2 * Math.PI);
    context.fill();
    for (let offset = 0; offset < 1000; offset += 25) {
      context.fillStyle = `hsl(215 45% ${32 - offset / 50 + (offset % 2) * 3}%)`;
      context.fillRect(1400 + offset, 0, 25, 1800);
    }
    return canvas.toDataURL('image/jpeg', 1);
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), createExifSegment(), jpeg.subarray(2)]);
  return { name: 'IMG_0042.jpg', mimeType: 'image/jpeg', buffer };
}

/** Clicks `button` and answers the file chooser that it opens, by default with a camera photo. */
export async function chooseImage(
  button: Locator,
  file?: { name: string; mimeType: string; buffer: Buffer },
) {
  const page = button.page();
  const chosenFile = file ?? (await createCameraPhoto(page));
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await fileChooser.setFiles(chosenFile);
}
