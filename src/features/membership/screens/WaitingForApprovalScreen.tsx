import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { SignOutButton } from '@/features/profile';

export function WaitingForApprovalScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Hourglass}
      title={t('membership.waiting.title')}
      message={t('membership.waiting.message')}
    >
      <SignOutButton />
    </EmptyState>
  );
}
