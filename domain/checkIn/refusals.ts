import type { RefusalCodes } from '../callable';

export const checkInRefusals = {} as const satisfies RefusalCodes;
