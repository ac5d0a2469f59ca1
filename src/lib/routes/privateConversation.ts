import { createConversationContract } from '@domain/chat/contracts';

import { callFunction } from '../backend/callFunction';
import { openScreen } from './navigation';

/** Opens the signed-in member's one conversation with `memberId`, and creates it on first use. */
export async function openPrivateConversation(memberId: string): Promise<void> {
  const { conversationId } = await callFunction(createConversationContract, {
    kind: 'private',
    memberIds: [memberId],
  });
  openScreen('Thread', { conversationId });
}
