import type { RefusalCodes } from '../callable';

export const authRefusals = { wrong_credentials: 'unauthenticated' } as const satisfies RefusalCodes;
