import type { deleteMessageContract } from '@domain/chat/contracts';
import type { Handler } from '@server/lib/callable';
import { createRefusal } from '@server/lib/refusal';

import { readVisibleMessage } from './conversationAccess';
import { removeMessage } from './removeMessages';

export const deleteMessage: Handler<typeof deleteMessageContract> = async (
  context,
  { conversationId, messageId },
) => {
  const { senderId } = await readVisibleMessage(context, conversationId, messageId);
  if (senderId !== context.caller.id) {
    throw createRefusal('owner_required', `Message ${messageId} has senderId ${senderId}.`);
  }
  await removeMessage(context, conversationId, messageId);
  return {};
};
