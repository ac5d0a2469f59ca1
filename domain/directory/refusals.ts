import type { RefusalCodes } from '../callable';

export const directoryRefusals = {} as const satisfies RefusalCodes;
