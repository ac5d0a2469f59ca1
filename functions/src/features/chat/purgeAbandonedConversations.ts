import { conversationCollection } from '@domain/chat/conversation';
import { buildAbandonedConversationsQuery, buildNewestMessagesQuery } from '@domain/chat/queries';
import type { Dependencies } from '@server/lib/dependencies';
import { createQuery, getReference, iteratePages, parseSnapshot } from '@server/lib/firestore';

import { prepareImageDeletion } from './messageImages';

const PURGE_BATCH_SIZE = 300;

/** Deletes one batch of messages, and the conversation with the last batch. Returns whether more remain. */
function purgeBatch(dependencies: Dependencies, conversationId: string): Promise<boolean> {
  const { firestore } = dependencies;
  const reference = getReference(firestore, conversationCollection, conversationId);
  const query = createQuery(firestore, {
    ...buildNewestMessagesQuery(conversationId),
    limit: PURGE_BATCH_SIZE,
  });
  return firestore.runTransaction(async (transaction) => {
    // The pair of a private conversation can start it again between two batches.
    if ((await transaction.get(reference)).data()?.participantIds.length !== 0) return false;
    const snapshot = await transaction.get(query);
    const deleteImages = await prepareImageDeletion(dependencies, transaction, parseSnapshot(snapshot));
    deleteImages();
    for (const { ref } of snapshot.docs) transaction.delete(ref);
    const hasMore = snapshot.size === PURGE_BATCH_SIZE;
    if (hasMore) transaction.update(reference, { lastMessage: null });
    else transaction.delete(reference);
    return hasMore;
  });
}

/** Deletes conversations that every participant has left. */
export async function purgeAbandonedConversations(dependencies: Dependencies): Promise<void> {
  for await (const page of iteratePages(dependencies.firestore, buildAbandonedConversationsQuery())) {
    for (const { id } of page) {
      let hasMore = true;
      while (hasMore) hasMore = await purgeBatch(dependencies, id);
    }
  }
}
