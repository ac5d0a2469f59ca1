import type { RefusalCodes } from '../callable';

export const authRefusals = {} as const satisfies RefusalCodes;
