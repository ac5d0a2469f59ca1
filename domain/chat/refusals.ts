import type { RefusalCodes } from '../callable';

export const chatRefusals = {} as const satisfies RefusalCodes;
