import type { Member, MemberStatus } from '../members/member';

/** A declined applicant is stored as `suspended`. */
export type MembershipState = MemberStatus | 'declined';

export type StatusAction = 'member_approved' | 'member_declined' | 'member_suspended' | 'member_reinstated';

const STATUS_ACTIONS: Record<MembershipState, Partial<Record<MemberStatus, StatusAction>>> = {
  pending: { active: 'member_approved', suspended: 'member_declined' },
  declined: { active: 'member_approved' },
  active: { suspended: 'member_suspended' },
  suspended: { active: 'member_reinstated' },
};

export function getMembershipState({ status, activatedAt }: Member): MembershipState {
  return status === 'suspended' && activatedAt === null ? 'declined' : status;
}

/** What setting `status` means for `member`, or `null` when it changes nothing. */
export function getStatusAction(member: Member, status: MemberStatus): StatusAction | null {
  return STATUS_ACTIONS[getMembershipState(member)][status] ?? null;
}
