import { useEffect } from 'react';

import { runInBackground } from '@/lib/logging';
import { useOptionalMember } from '@/lib/session/sessionStore';

import { doorEvents } from '../store/doorEvents';
import { guestListIndex, removeGuestList } from '../store/guestListStore';

async function eraseDoorData(): Promise<void> {
  await Promise.all(guestListIndex.getValue().map(({ eventId }) => removeGuestList(eventId)));
  if (doorEvents.getValue().length > 0) await doorEvents.removeValue();
}

/** Removes the guest lists from a demoted or suspended admin's device. Her unsynced scans stay. */
export function DoorDataEraser(): null {
  const member = useOptionalMember();
  const lacksAccess = member !== null && (member.role !== 'admin' || member.status !== 'active');
  useEffect(() => {
    if (lacksAccess) runInBackground('Erasing the door data', eraseDoorData());
  }, [lacksAccess]);
  return null;
}
