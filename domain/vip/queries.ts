import { PAGE_SIZE, type QuerySpec } from '../collection';
import { memberCollection, type Member } from '../members/member';
import { subscriptionCollection, type Subscription } from './subscription';

export function buildMemberSubscriptionsQuery(memberId: string): QuerySpec<Subscription> {
  return {
    collection: subscriptionCollection,
    filters: [['memberId', '==', memberId]],
    orderBy: [['expiresAt', 'desc']],
    limit: PAGE_SIZE,
  };
}

export function buildLapsedVipMembersQuery(now: Date): QuerySpec<Member> {
  return {
    collection: memberCollection,
    filters: [['vipExpiresAt', '<=', now]],
    orderBy: [['vipExpiresAt', 'asc']],
    limit: PAGE_SIZE,
  };
}
