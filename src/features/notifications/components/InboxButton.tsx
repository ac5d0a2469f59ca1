import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { openScreen } from '@/lib/routes/navigation';

import { MAX_BADGE_COUNT, useUnreadCount } from '../core/useUnreadCount';

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const countText = unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={
          unreadCount === 0 ? t('notifications.title') : t('notifications.inbox.openUnread', { countText })
        }
        onPress={() => openScreen('Inbox')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} maxCount={MAX_BADGE_COUNT} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, right: 0, pointerEvents: 'none' },
});
