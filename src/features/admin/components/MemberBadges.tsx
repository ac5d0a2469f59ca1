import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { Tone } from '@/constants/theme';
import type { Member } from '@domain/members/member';
import { getMembershipState, type MembershipState } from '@domain/membership/membershipState';

const STATE_TONES: Record<MembershipState, Tone> = {
  pending: 'warning',
  active: 'success',
  suspended: 'error',
  declined: 'neutral',
};

export function StateBadge({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const state = getMembershipState(member);
  return <Badge label={t(`admin.states.${state}`)} tone={STATE_TONES[state]} />;
}

export function AdminBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t('admin.role')} tone="accent" icon={ShieldCheck} />;
}
