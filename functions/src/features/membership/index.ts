import { setMemberRoleContract, setMemberStatusContract } from '@domain/membership/contracts';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { eraseMemberData, exportMemberData } from './memberData';
import { setMemberRole } from './setMemberRole';
import { setMemberStatus } from './setMemberStatus';

export { assertAdminRemains } from './assertAdminRemains';
export { recordReferral } from './recordReferral';
export { findReferrer, generateReferralCode } from './referralCodes';
export { setMemberStatus };

export const membershipFeature: ServerFeature = {
  callables: [
    implementCallable(setMemberStatusContract, setMemberStatus, { timeoutSeconds: 300 }),
    implementCallable(setMemberRoleContract, setMemberRole),
  ],
  exportMemberData,
  eraseMemberData,
};
