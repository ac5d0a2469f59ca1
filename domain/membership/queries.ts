import { PAGE_SIZE, type QueryFilter, type QuerySpec } from '../collection';
import { memberCollection, type Member } from '../members/member';
import { referralCollection, type Referral } from './referral';

export const MEMBER_FILTERS = ['all', 'active', 'admins', 'suspended'] as const;
export type MemberFilter = (typeof MEMBER_FILTERS)[number];

const MEMBER_FILTER_CONDITIONS: Record<MemberFilter, QueryFilter<Member>[]> = {
  all: [],
  active: [['status', '==', 'active']],
  suspended: [['status', '==', 'suspended']],
  admins: [['role', '==', 'admin']],
};

export function buildMembersQuery(filter: MemberFilter): QuerySpec<Member> {
  return {
    collection: memberCollection,
    filters: [...MEMBER_FILTER_CONDITIONS[filter], ['searchTokens', 'array-contains', '']],
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  };
}

export function buildApplicantsQuery(): QuerySpec<Member> {
  return {
    collection: memberCollection,
    filters: [['status', '==', 'pending']],
    orderBy: [['createdAt', 'asc']],
    limit: PAGE_SIZE,
  };
}

export function buildActiveAdminsQuery(limit: number): QuerySpec<Member> {
  return {
    collection: memberCollection,
    filters: [...MEMBER_FILTER_CONDITIONS.admins, ...MEMBER_FILTER_CONDITIONS.active],
    limit,
  };
}

export function buildReferralCodeOwnerQuery(referralCode: string): QuerySpec<Member> {
  return { collection: memberCollection, filters: [['referralCode', '==', referralCode]], limit: 1 };
}

export function buildReferralsQuery(referrerId: string): QuerySpec<Referral> {
  return { collection: referralCollection, filters: [['referrerId', '==', referrerId]], limit: 200 };
}
