import type { ServerFeature } from '@server/lib/feature';

export { recordReferral } from './recordReferral';
export { generateReferralCode } from './referralCodes';

export const membershipFeature: ServerFeature = {};
