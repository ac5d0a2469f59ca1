import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { PNG } from 'pngjs';
import QRCode from 'qrcode';

import { getChromiumOptions } from '@dev/stack/chromium';

import type { AppOptions } from './fixtures';

const FRAME_SIZE = 720;
const BACKGROUND_LUMA = 40;
const NEUTRAL_CHROMA = 128;

/** A one-frame greyscale Y4M video with `image` in its centre. */
function createVideo(image: PNG | null) {
  const luma = Buffer.alloc(FRAME_SIZE ** 2, BACKGROUND_LUMA);
  if (image !== null) {
    const [left, top] = [image.width, image.height].map((length) => Math.floor((FRAME_SIZE - length) / 2));
    for (let index = 0; index < image.width * image.height; index += 1) {
      const [red, green, blue] = image.data.subarray(4 * index);
      luma[(top! + Math.floor(index / image.width)) * FRAME_SIZE + left! + (index % image.width)] =
        16 + 0.257 * red! + 0.504 * green! + 0.098 * blue!;
    }
  }
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(FRAME_SIZE ** 2 / 2, NEUTRAL_CHROMA)]);
}

export interface FakeCamera {
  /** Pass these to `openApp`. */
  appOptions: AppOptions;
  showImage: (pngImage: Buffer) => Promise<void>;
  showQrCode: (qrText: string) => Promise<void>;
  clearView: () => Promise<void>;
  close: () => Promise<void>;
}

/** Launches a Chromium whose camera plays a file. It reads the file for each frame, so the view can change. */
export async function launchFakeCamera(): Promise<FakeCamera> {
  const directory = await mkdtemp(path.join(tmpdir(), 'mimoza-camera-'));
  const videoPath = path.join(directory, 'view.y4m');
  await writeFile(videoPath, createVideo(null));
  const browser = await chromium.launch(
    getChromiumOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ]),
  );
  // `r+` overwrites in place; Chromium would fail on a truncated file.
  const writeFrame = (image: PNG | null) => writeFile(videoPath, createVideo(image), { flag: 'r+' });
  const showImage = (pngImage: Buffer) => writeFrame(PNG.sync.read(pngImage));
  return {
    appOptions: { browser, permissions: ['camera'] },
    showImage,
    showQrCode: async (qrText) => showImage(await QRCode.toBuffer(qrText, { scale: 6 })),
    clearView: () => writeFrame(null),
    async close() {
      await browser.close();
      await rm(directory, { recursive: true });
    },
  };
}
