import type { RefusalCodes } from '../callable';

export const membershipRefusals = {} as const satisfies RefusalCodes;
