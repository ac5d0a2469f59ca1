import type { RefusalCodes } from '../callable';

export const moderationRefusals = {} as const satisfies RefusalCodes;
