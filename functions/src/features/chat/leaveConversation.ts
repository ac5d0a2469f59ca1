import type { leaveConversationContract } from '@domain/chat/contracts';
import type { Handler } from '@server/lib/callable';

import { endParticipation } from './participants';

export const leaveConversation: Handler<typeof leaveConversationContract> = async (
  { firestore, caller },
  { conversationId },
) => {
  await endParticipation(firestore, conversationId, caller.id);
  return {};
};
