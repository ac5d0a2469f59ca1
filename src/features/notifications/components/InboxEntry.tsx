import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { cardStyles } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, layoutStyles, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { callFunction } from '@/lib/backend/callFunction';
import { isOffline } from '@/lib/connection';
import { runInBackground } from '@/lib/logging';
import { openDestination } from '@/lib/routes/pendingDestination';
import { markNotificationReadContract } from '@domain/notifications/contracts';
import type { InboxNotification } from '@domain/notifications/notification';

import { CategoryTile } from './CategoryTile';

function openNotification({ id, isRead, destination }: InboxNotification): void {
  if (!isRead && !isOffline()) {
    runInBackground(
      'Marking a notification read',
      callFunction(markNotificationReadContract, { notificationId: id }),
    );
  }
  if (destination !== null) openDestination(destination);
}

export function InboxEntry({ notification }: { notification: InboxNotification }): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDate } = useFormatters();
  const { category, text, isRead, destination, createdAt } = notification;
  const style = [cardStyles.frame, styles.entry, !isRead && styles.unread];
  const content = (
    <>
      <CategoryTile category={category} tone={isRead ? 'neutral' : 'accent'} />
      <Column gap="xs" isFilling>
        <AppText variant="bodyStrong">{text[locale].title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {text[locale].body}
        </AppText>
        <Row style={styles.footer}>
          <AppText variant="small" color="textMuted" style={layoutStyles.fill}>
            {formatDate(createdAt, 'dateWithYear')} · {formatDate(createdAt, 'time')}
          </AppText>
          {!isRead && <Badge label={t('notifications.inbox.unread')} tone="accent" />}
          {destination !== null && <Icon icon={ChevronRight} color="textMuted" />}
        </Row>
      </Column>
    </>
  );
  if (isRead && destination === null) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => openNotification(notification)} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md, padding: spacing.md + 2 },
  unread: { borderColor: colors.accentBorder },
  // The badge's height, so that a card keeps its size when it is marked read.
  footer: { minHeight: 24 },
});
