import type { RefusalCodes } from '../callable';

export const mediaRefusals = {
  image_too_large: 'invalid-argument',
  unsupported_image: 'invalid-argument',
  image_not_found: 'not-found',
  image_not_allowed: 'permission-denied',
} as const satisfies RefusalCodes;
