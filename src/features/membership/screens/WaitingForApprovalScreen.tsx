import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { InvitationRow } from '@/features/links';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/lib/routes';
import { useMember } from '@/lib/session/sessionStore';

import { InactiveMemberScreen } from '../components/InactiveMemberScreen';

export function WaitingForApprovalScreen({ renderSlot }: ScreenProps<'WaitingForApproval'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { firstName, email, createdAt } = useMember();
  return (
    <InactiveMemberScreen
      title={t('membership.waiting.title')}
      message={t('membership.waiting.message', { name: firstName })}
    >
      <RowGroup>
        <ListRow
          icon={Check}
          tone="success"
          title={t('membership.waiting.received')}
          subtitle={formatDate(createdAt, 'longDate')}
        />
        <ListRow
          icon={Hourglass}
          title={t('membership.waiting.review')}
          subtitle={t('membership.waiting.reviewDetail', { email })}
        />
      </RowGroup>
      <InvitationRow />
      <Section title={t('profile.security')}>
        <RowGroup>{renderSlot('securityRows', {})}</RowGroup>
      </Section>
    </InactiveMemberScreen>
  );
}
