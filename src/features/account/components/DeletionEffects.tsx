import Crown from 'lucide-react-native/icons/crown';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useIsVip } from '@/hooks/useIsVip';
import { useMember } from '@/lib/session/sessionStore';

export function DeletionEffects(): ReactNode {
  const { t } = useTranslation();
  const wasActivated = useMember().activatedAt !== null;
  const effects = [
    { name: 'profile', icon: UserRound, isApplicable: true },
    { name: 'tickets', icon: Ticket, isApplicable: wasActivated },
    { name: 'content', icon: MessageCircle, isApplicable: wasActivated },
    { name: 'vip', icon: Crown, isApplicable: useIsVip() },
  ] as const;
  return (
    <RowGroup>
      {effects
        .filter(({ isApplicable }) => isApplicable)
        .map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.deletion.effects.${name}.title`)}
            subtitle={t(`account.deletion.effects.${name}.detail`)}
          />
        ))}
    </RowGroup>
  );
}
