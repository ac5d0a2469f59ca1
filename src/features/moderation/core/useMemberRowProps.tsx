import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { VipBadge } from '@/components/Badge';
import type { ListRowProps } from '@/components/ListRow';
import { useProfile } from '@/hooks/useProfile';

/** A member's avatar, name and VIP badge for a `ListRow`. `null` is a deleted member. */
export function useMemberRowProps(
  memberId: string | null,
): Pick<ListRowProps, 'title' | 'titleAccessory' | 'leading'> {
  const { t } = useTranslation();
  const profile = useProfile(memberId);
  const title =
    profile?.firstName ?? t(profile === null ? 'common.formerMember' : 'moderation.targets.member');
  return {
    title,
    titleAccessory: profile?.isVip && <VipBadge />,
    leading: <Avatar name={profile?.firstName ?? ''} photoUrl={profile?.photoUrl} />,
  };
}
