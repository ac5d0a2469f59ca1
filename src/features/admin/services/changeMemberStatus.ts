import { t } from 'i18next';

import { callFunction } from '@/lib/backend/callFunction';
import { showToast } from '@/lib/overlays/toast';
import { splitIntoChunks } from '@domain/arrays';
import { PAGE_SIZE } from '@domain/collection';
import type { Member } from '@domain/members/member';
import { setMemberStatusContract } from '@domain/membership/contracts';
import type { StatusAction } from '@domain/membership/membershipState';

/** Applies `action` and reports the result in a toast. Precondition: all `members` have the same status. */
export async function changeMemberStatus(
  members: readonly Member[],
  action: StatusAction,
  reason?: string,
): Promise<void> {
  let count = 0;
  // One page per request keeps each request well within its timeout.
  for (const page of splitIntoChunks(members, PAGE_SIZE)) {
    const { changedCount } = await callFunction(setMemberStatusContract, {
      memberIds: page.map(({ id }) => id),
      status: action === 'member_approved' || action === 'member_reinstated' ? 'active' : 'suspended',
      expectedStatus: page[0]?.status,
      reason,
    });
    count += changedCount;
  }
  if (count === 0) showToast(t('admin.decisions.alreadyMade'), 'error');
  else showToast(t(`admin.decisions.${action}`, { count }));
}
