import type { RefusalCodes } from '../callable';

export const ticketingRefusals = {} as const satisfies RefusalCodes;
