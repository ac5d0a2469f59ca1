import * as logger from 'firebase-functions/logger';

import { accountDeletionCollection } from '@domain/account/accountDeletion';
import { buildDueAccountDeletionsQuery } from '@domain/account/queries';
import type { Dependencies } from '@server/lib/dependencies';
import type { ServerFeature } from '@server/lib/feature';
import { getReference, readAllPages } from '@server/lib/firestore';

import { eraseAccountData } from './eraseAccountData';

/** Runs the final erasure pass of each deletion. A deletion stays due until a pass succeeds. */
export async function finishAccountDeletions(
  dependencies: Dependencies,
  features: readonly ServerFeature[],
): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  for (const { id, member } of await readAllPages(
    firestore,
    buildDueAccountDeletionsQuery(getCurrentTime()),
  )) {
    try {
      await eraseAccountData(dependencies, features, member);
      await getReference(firestore, accountDeletionCollection, id).delete();
    } catch (error) {
      logger.error(`The final erasure pass for member ${id} failed.`, error);
    }
  }
}
