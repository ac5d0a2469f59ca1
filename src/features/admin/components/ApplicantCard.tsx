import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Member } from '@domain/members/member';

import { useMemberName } from '../core/useMemberName';

export function ApplicantCard({
  applicant: { firstName, photoUrl, email, createdAt, referredBy },
  isSelected,
  onToggle,
}: {
  applicant: Member;
  isSelected: boolean;
  onToggle: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const referrerName = useMemberName(referredBy);
  const referralText =
    referredBy === null ? '' : ` · ${t('admin.applicants.invitedBy', { name: referrerName })}`;
  return (
    <RowGroup>
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        leading={<Avatar name={firstName} photoUrl={photoUrl} />}
        title={firstName}
        subtitle={`${email}\n${formatDate(createdAt, 'dayMonth')}${referralText}`}
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={22}
            color={isSelected ? 'accentSelected' : 'textMuted'}
          />
        }
        hasChevron={false}
        onPress={onToggle}
      />
    </RowGroup>
  );
}
