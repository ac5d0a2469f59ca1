import type { renameGroupContract } from '@domain/chat/contracts';
import { conversationCollection } from '@domain/chat/conversation';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';

import { readOwnedGroup } from './conversationAccess';

export const renameGroup: Handler<typeof renameGroupContract> = async (context, { conversationId, name }) => {
  await context.firestore.runTransaction(async (transaction) => {
    const group = await readOwnedGroup(context, transaction, conversationId);
    transaction.update(getReference(context.firestore, conversationCollection, group.id), { name });
  });
  return {};
};
