import type { markConversationReadContract } from '@domain/chat/contracts';
import { markReadUntil } from '@domain/chat/participant';
import type { Handler } from '@server/lib/callable';

import { readVisibleMessage, updateCallerParticipant } from './conversationAccess';

/** Takes the message's time rather than the clock, so that a message she has not seen stays unread. */
export const markConversationRead: Handler<typeof markConversationReadContract> = async (
  context,
  { conversationId, messageId },
) => {
  const { createdAt } = await readVisibleMessage(context, conversationId, messageId);
  await updateCallerParticipant(context, conversationId, (participant) =>
    markReadUntil(participant, createdAt),
  );
  return {};
};
