import type { RefusalCodes } from '../callable';

export const vipRefusals = {} as const satisfies RefusalCodes;
