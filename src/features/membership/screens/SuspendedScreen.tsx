import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { SignOutButton } from '@/features/profile';
import { getServices } from '@/lib/services';
import { useMember } from '@/lib/session/sessionStore';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  const { statusReason } = useMember();
  const message = t('membership.suspended.message', { email: getServices().settings.supportEmail });
  return (
    <EmptyState icon={ShieldAlert} tone="warning" title={t('membership.suspended.title')} message={message}>
      <Notice message={statusReason} tone="warning" />
      <SignOutButton />
    </EmptyState>
  );
}
