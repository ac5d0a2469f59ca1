import {
  createMemberContract,
  redeemRecoveryLinkContract,
  requestEmailCodeContract,
  requestRecoveryContract,
  setPasswordContract,
  verifyEmailCodeContract,
} from '@domain/auth/contracts';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { createMember } from './createMember';
import { redeemRecoveryLink } from './redeemRecoveryLink';
import { requestEmailCode } from './requestEmailCode';
import { setPassword } from './setPassword';
import { verifyEmailCode } from './verifyEmailCode';

export { grantSession } from './grantSession';
export { requireRecentSignIn } from './requireRecentSignIn';

export const authFeature: ServerFeature = {
  callables: [
    implementCallable(requestEmailCodeContract, requestEmailCode),
    implementCallable(requestRecoveryContract, (context, input) =>
      requestEmailCode(context, { ...input, purpose: 'recovery' }),
    ),
    implementCallable(verifyEmailCodeContract, verifyEmailCode),
    implementCallable(redeemRecoveryLinkContract, redeemRecoveryLink),
    implementCallable(createMemberContract, createMember),
    implementCallable(setPasswordContract, setPassword),
  ],
};
