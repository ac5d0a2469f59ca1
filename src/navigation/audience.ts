import type { StackParams } from '@/lib/routes';
import type { Member } from '@domain/members/member';

export type Audience = 'guest' | 'pending' | 'suspended' | 'member' | 'admin';

export const ADMINS: readonly Audience[] = ['admin'];
export const ACTIVE_MEMBERS: readonly Audience[] = ['member', 'admin'];
export const ACCOUNT_HOLDERS: readonly Audience[] = ['pending', 'suspended', ...ACTIVE_MEMBERS];

export const HOME_ROUTES = {
  guest: 'Welcome',
  pending: 'WaitingForApproval',
  suspended: 'Suspended',
  member: 'Tabs',
  admin: 'Tabs',
} as const satisfies Record<Audience, keyof StackParams>;

export function getAudience(member: Member | null): Audience {
  if (member === null) return 'guest';
  return member.status === 'active' ? member.role : member.status;
}
