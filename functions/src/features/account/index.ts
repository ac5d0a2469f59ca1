import {
  ACCOUNT_CALL_TIMEOUT_MS,
  deleteAccountContract,
  deleteMemberContract,
  exportAccountDataContract,
} from '@domain/account/contracts';
import { SECOND_MS } from '@domain/time/durations';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { deleteAccount } from './deleteAccount';
import { exportAccountData } from './exportAccountData';
import { finishAccountDeletions } from './finishAccountDeletions';

/** Export and deletion of everything that `features` store about a member. */
export function createAccountFeature(features: readonly ServerFeature[]): ServerFeature {
  const options = { timeoutSeconds: ACCOUNT_CALL_TIMEOUT_MS / SECOND_MS, memory: '512MiB' } as const;
  return {
    callables: [
      implementCallable(
        exportAccountDataContract,
        (context) => exportAccountData(context, features),
        options,
      ),
      implementCallable(
        deleteAccountContract,
        (context) => deleteAccount(context, features, context.caller.id),
        options,
      ),
      implementCallable(
        deleteMemberContract,
        (context, { memberId }) => deleteAccount(context, features, memberId),
        options,
      ),
    ],
    scheduledJobs: [
      {
        name: 'finishAccountDeletions',
        intervalMinutes: 10,
        run: (dependencies) => finishAccountDeletions(dependencies, features),
      },
    ],
  };
}
