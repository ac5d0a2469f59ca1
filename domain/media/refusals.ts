import type { RefusalCodes } from '../callable';

export const mediaRefusals = {} as const satisfies RefusalCodes;
