import type { QuerySpec } from '../collection';
import { memberCollection, type Member } from '../members/member';

export function buildReferralCodeOwnerQuery(referralCode: string): QuerySpec<Member> {
  return { collection: memberCollection, filters: [['referralCode', '==', referralCode]], limit: 1 };
}
