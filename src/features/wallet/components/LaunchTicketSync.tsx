import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { lockPreference } from '@/features/lock';
import { useWallet, type WalletItem } from '@/features/tickets';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { runInBackground } from '@/lib/logging';
import { useOptionalMember } from '@/lib/session/sessionStore';
import { useStoredValue } from '@/lib/storage/storedValue';

import { useTicketText } from '../core/useTicketText';
import { findNextTicket, getArrivalTime } from '../core/walletSections';
import { writeLaunchTicket, type LaunchTicket } from '../store/launchTicket';

function LaunchTicketWriter({ launchTicket }: { launchTicket: LaunchTicket | null }): null {
  const contentKey = JSON.stringify(launchTicket);
  const storeTicket = useEffectEvent(() =>
    runInBackground('Storing the launch ticket', writeLaunchTicket(launchTicket)),
  );
  useEffect(() => storeTicket(), [contentKey]);
  return null;
}

function NextTicketWriter({ item }: { item: WalletItem }): ReactNode {
  const text = useTicketText(item, null);
  return (
    <LaunchTicketWriter
      launchTicket={{
        ...text,
        arrivalTimeMs: getArrivalTime(item).getTime(),
        endTimeMs: item.event.endsAt.getTime(),
      }}
    />
  );
}

/** The launcher checks neither the session nor the lock, so a ticket is stored only while both allow it. */
export function LaunchTicketSync(): ReactNode {
  const now = useCurrentTime();
  const item = findNextTicket(useWallet().items, now);
  const isActive = useOptionalMember()?.status === 'active';
  const isLockEnabled = useStoredValue(lockPreference);
  return item && isActive && !isLockEnabled ? (
    <NextTicketWriter item={item} />
  ) : (
    <LaunchTicketWriter launchTicket={null} />
  );
}
