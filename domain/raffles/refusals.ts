import type { RefusalCodes } from '../callable';

export const rafflesRefusals = {} as const satisfies RefusalCodes;
