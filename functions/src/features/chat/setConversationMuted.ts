import type { setConversationMutedContract } from '@domain/chat/contracts';
import type { Handler } from '@server/lib/callable';

import { updateCallerParticipant } from './conversationAccess';

export const setConversationMuted: Handler<typeof setConversationMutedContract> = async (
  context,
  { conversationId, muted },
) => {
  await updateCallerParticipant(context, conversationId, (participant) => ({ ...participant, muted }));
  return {};
};
