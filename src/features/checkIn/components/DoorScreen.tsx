import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/Screen';

import { useUnsyncedCount } from '../store/unsyncedActions';

/** A screen whose Offline banner says that check-in still works, and how many scans are waiting. */
export function DoorScreen({
  eventId,
  ...props
}: ComponentProps<typeof StackScreen> & { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const count = useUnsyncedCount(eventId);
  return (
    <StackScreen
      {...props}
      offlineDetail={count > 0 ? t('checkIn.sync.waiting', { count }) : t('checkIn.sync.offline')}
    />
  );
}
