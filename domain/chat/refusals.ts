import type { RefusalCodes } from '../callable';

export const chatRefusals = {
  conversation_not_found: 'not-found',
  message_not_found: 'not-found',
  chat_member_unavailable: 'failed-precondition',
  chat_member_blocked: 'failed-precondition',
  group_full: 'failed-precondition',
} as const satisfies RefusalCodes;
