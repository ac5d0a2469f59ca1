import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import type { Guest } from '@domain/checkIn/guest';

export function GuestAvatar({ guest, size }: { guest: Guest; size?: number }): ReactNode {
  return (
    <Avatar
      name={guest.holderName || (guest.hostName ?? '')}
      photoUrl={guest.photoUrl}
      isVip={guest.isVip}
      size={size}
    />
  );
}
