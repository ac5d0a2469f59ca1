import { PNG } from 'pngjs';

const WIDTH = 440;
const HEIGHT = 330;
const BLOSSOM_COUNT = 70;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const BACKGROUND_COLOR = [34, 51, 107];
const BLOSSOM_COLORS = [
  [212, 175, 55],
  [255, 215, 0],
  [243, 226, 160],
];

/** A PNG of golden blossoms on a blue gradient. */
export function renderSamplePhoto(): Buffer {
  const image = new PNG({ width: WIDTH, height: HEIGHT });
  function blendPixel(x: number, y: number, color: number[], opacity: number): void {
    if (x >= WIDTH || y < 0 || opacity <= 0) return;
    const offset = (y * WIDTH + x) * 4;
    color.forEach((channel, index) => {
      image.data[offset + index] = channel * opacity + image.data.readUInt8(offset + index) * (1 - opacity);
    });
    image.data[offset + 3] = 255;
  }

  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) blendPixel(x, y, BACKGROUND_COLOR, 1 - (0.6 * y) / HEIGHT);
  }
  for (let index = 0; index < BLOSSOM_COUNT; index++) {
    const distance = 21 * Math.sqrt(index);
    const centerX = Math.round(WIDTH * 0.76 + distance * Math.cos(index * GOLDEN_ANGLE));
    const centerY = Math.round(HEIGHT * 0.16 + distance * Math.sin(index * GOLDEN_ANGLE));
    const radius = 4 + ((index * 7) % 5);
    const color = BLOSSOM_COLORS[index % BLOSSOM_COLORS.length] ?? BACKGROUND_COLOR;
    for (let y = -radius; y <= radius; y++) {
      for (let x = -radius; x <= radius; x++)
        blendPixel(centerX + x, centerY + y, color, Math.min(1, radius - Math.hypot(x, y)));
    }
  }
  return PNG.sync.write(image, { filterType: 1 });
}
