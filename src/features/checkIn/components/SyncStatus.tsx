import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDeviceStorage } from '@/lib/storage/deviceStorage';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time/durations';

import { joinDetails } from '../core/guestText';
import { findGuestListInfo } from '../store/guestListStore';
import { useUnsyncedCount } from '../store/unsyncedActions';

interface SyncStatusProps {
  eventId: string;
  /** For a screen whose Offline banner already shows the count. */
  hidesUnsyncedCount?: boolean;
}

/** The age of the stored guest list, and the number of unsynced scans. */
export function SyncStatus({ eventId, hidesUnsyncedCount = false }: SyncStatusProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime(20 * SECOND_MS);
  const syncedAt = useDeviceStorage(() => findGuestListInfo(eventId)?.syncedAt);
  const count = useUnsyncedCount(eventId);

  function formatListAge(): string {
    if (syncedAt === undefined) return t('checkIn.listAge.missing');
    const ageMs = now.getTime() - syncedAt.getTime();
    if (ageMs >= HOUR_MS) return t('checkIn.listAge.hours', { count: Math.floor(ageMs / HOUR_MS) });
    if (ageMs >= MINUTE_MS) return t('checkIn.listAge.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
    return t('checkIn.listAge.now');
  }

  return (
    <AppText variant="caption" color={syncedAt === undefined ? 'warning' : 'textMuted'}>
      {joinDetails(formatListAge(), count > 0 && !hidesUnsyncedCount && t('checkIn.sync.waiting', { count }))}
    </AppText>
  );
}
