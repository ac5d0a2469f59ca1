import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { MutationButton } from '@/components/MutationButton';
import { QueryList } from '@/components/QueryList';
import { StackScreen } from '@/components/Screen';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { openScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import { markInboxReadContract } from '@domain/notifications/contracts';
import { buildInboxQuery } from '@domain/notifications/queries';

import { InboxEntry } from '../components/InboxEntry';
import { useUnreadCount } from '../core/useUnreadCount';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const result = useCachedQuery(buildInboxQuery(useMember().id), 'notifications/inbox');
  const hasUnread = useUnreadCount() > 0;
  const markInboxRead = useMutation(() => callFunction(markInboxReadContract, {}));
  return (
    <StackScreen
      title={t('notifications.title')}
      headerActions={
        <IconButton
          icon={Settings}
          label={t('notifications.settings.title')}
          onPress={() => openScreen('NotificationSettings')}
        />
      }
      footer={
        hasUnread && (
          <MutationButton
            label={t('notifications.inbox.markAllRead')}
            icon={CheckCheck}
            variant="secondary"
            mutation={markInboxRead}
          />
        )
      }
    >
      <QueryList
        result={result}
        renderItem={(notification) => <InboxEntry notification={notification} />}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('notifications.inbox.emptyTitle')}
            message={t('notifications.inbox.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
