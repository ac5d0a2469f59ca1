import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { QueueRow } from '@/components/QueueRow';
import { openScreen } from '@/lib/routes/navigation';

import { useApplicants } from '../core/useApplicants';

export function ApplicantsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueueRow
      queue={useApplicants()}
      icon={UserRoundPlus}
      title={t('admin.applicants.title')}
      subtitle={t('admin.applicants.summary')}
      onPress={() => openScreen('Applicants')}
    />
  );
}

export function MembersRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={UsersRound}
      title={t('admin.members.title')}
      subtitle={t('admin.members.summary')}
      onPress={() => openScreen('Members')}
    />
  );
}
