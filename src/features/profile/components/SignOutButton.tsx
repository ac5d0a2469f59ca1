import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useMutation } from '@/hooks/useMutation';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { signOut } from '@/lib/session/sessionActions';
import { getMember } from '@/lib/session/sessionStore';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { runMutation, isPending } = useMutation(
    async () => {
      const isConfirmed = await requestConfirmation({
        title: t('profile.signOut.title'),
        message: t(
          getMember()?.status === 'active' ? 'profile.signOut.message' : 'profile.signOut.inactiveMessage',
        ),
        confirmLabel: t('profile.signOut.action'),
        isDestructive: true,
      });
      if (isConfirmed) await signOut();
    },
    { allowsOffline: true },
  );
  return (
    <Button
      label={t('profile.signOut.action')}
      icon={LogOut}
      variant="secondary"
      isLoading={isPending}
      onPress={runMutation}
    />
  );
}
