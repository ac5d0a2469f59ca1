import type { verifyEmailCodeContract } from '@domain/auth/contracts';
import type { Handler } from '@server/lib/callable';
import { createRefusal } from '@server/lib/refusal';

import { grantSession } from './grantSession';
import { redeemEmailCode } from './redeemEmailCode';

export const verifyEmailCode: Handler<typeof verifyEmailCodeContract> = async (context, input) => {
  const member = await redeemEmailCode(context, input, () => {
    throw createRefusal('not_a_member', 'email has no member; pass its code to createMember.');
  });
  return grantSession(context.auth, member);
};
