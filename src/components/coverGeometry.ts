import { hashSeed } from '@domain/hash';

export const COVER_WIDTH = 360;
export const COVER_HEIGHT = 240;
const BLOSSOM_LAYER_COUNT = 4;

const BRANCH_COUNT = 5;
const BLOSSOMS_PER_BRANCH = 15;

interface CoverGeometry {
  stemPath: string;
  /** One path per colour, which keeps a cover to a handful of native views. */
  blossomPaths: string[];
}

/** A linear congruential generator, so that an id always draws the same cover. */
function createRandomSource(seed: string): (minimum: number, maximum: number) => number {
  let state = hashSeed(seed);
  return (minimum, maximum) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  };
}

function formatNumbers(...values: number[]): string {
  return values.map((value) => value.toFixed(1)).join(' ');
}

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${formatNumbers(radius, radius)} 0 1 0 `;
  return `M${formatNumbers(x - radius, y)}${arc}${formatNumbers(2 * radius, 0)}${arc}${formatNumbers(-2 * radius, 0)}`;
}

/** Mimosa branches that fan out from the top right corner. */
export function createCoverGeometry(seed: string): CoverGeometry {
  const drawRandom = createRandomSource(seed);
  let stemPath = '';
  const blossomLayers = Array.from({ length: BLOSSOM_LAYER_COUNT }, (): string[] => []);

  for (let branchIndex = 0; branchIndex < BRANCH_COUNT; branchIndex += 1) {
    const angle = 0.2 + branchIndex * 0.29 + drawRandom(-0.08, 0.08);
    const length = drawRandom(135, 185);
    const startX = COVER_WIDTH - drawRandom(0, 45);
    const [endX, endY] = [startX - Math.cos(angle) * length, Math.sin(angle) * length];
    const [controlX, controlY] = [
      startX - Math.cos(angle - 0.35) * length * 0.55,
      Math.sin(angle - 0.35) * length * 0.55,
    ];
    stemPath += `M${formatNumbers(startX, 0)}Q${formatNumbers(controlX, controlY, endX, endY)}`;

    for (let blossomIndex = 1; blossomIndex <= BLOSSOMS_PER_BRANCH; blossomIndex += 1) {
      const progress = 0.1 + (0.9 * blossomIndex) / BLOSSOMS_PER_BRANCH;
      const interpolateCurve = (start: number, control: number, end: number): number =>
        (1 - progress) ** 2 * start + 2 * (1 - progress) * progress * control + progress ** 2 * end;
      const [stemX, stemY] = [interpolateCurve(startX, controlX, endX), interpolateCurve(0, controlY, endY)];
      const [x, y] = [stemX + drawRandom(-17, 17), stemY + drawRandom(-15, 17)];
      stemPath += `M${formatNumbers(stemX, stemY)}L${formatNumbers(x, y)}`;
      blossomLayers[Math.floor(drawRandom(0, BLOSSOM_LAYER_COUNT))]?.push(
        createCirclePath(x, y, Math.round(drawRandom(18, 54)) / 10),
      );
    }
  }
  return { stemPath, blossomPaths: blossomLayers.map((paths) => paths.join('')) };
}
