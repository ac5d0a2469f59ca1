import type { RefusalCodes } from '../callable';

export const jobsRefusals = {} as const satisfies RefusalCodes;
