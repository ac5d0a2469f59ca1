import {
  finishPasskeyRegistrationContract,
  finishPasskeySignInContract,
  listPasskeysContract,
  removePasskeyContract,
  renamePasskeyContract,
  startPasskeyRegistrationContract,
  startPasskeySignInContract,
} from '@domain/passkeys/contracts';
import { buildMemberPasskeysQuery } from '@domain/passkeys/queries';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';
import { deleteAllPages } from '@server/lib/firestore';

import { finishPasskeyRegistration } from './finishPasskeyRegistration';
import { finishPasskeySignIn } from './finishPasskeySignIn';
import { listPasskeys } from './listPasskeys';
import { removePasskey } from './removePasskey';
import { renamePasskey } from './renamePasskey';
import { startPasskeyRegistration } from './startPasskeyRegistration';
import { startPasskeySignIn } from './startPasskeySignIn';

export const passkeysFeature: ServerFeature = {
  callables: [
    implementCallable(startPasskeyRegistrationContract, startPasskeyRegistration),
    implementCallable(finishPasskeyRegistrationContract, finishPasskeyRegistration),
    implementCallable(startPasskeySignInContract, startPasskeySignIn),
    implementCallable(finishPasskeySignInContract, finishPasskeySignIn),
    implementCallable(listPasskeysContract, (context) => listPasskeys(context, context.caller)),
    implementCallable(renamePasskeyContract, renamePasskey),
    implementCallable(removePasskeyContract, removePasskey),
  ],
  exportMemberData: listPasskeys,
  eraseMemberData: ({ firestore }, member) => deleteAllPages(firestore, buildMemberPasskeysQuery(member.id)),
};
