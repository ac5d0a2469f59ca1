import { useTranslation } from 'react-i18next';

import { useMutation, type Mutation } from '@/hooks/useMutation';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import type { Guest } from '@domain/checkIn/guest';
import type { UnsyncedUndo } from '@domain/checkIn/unsyncedAction';
import { formatTicketReference } from '@domain/tickets/ticket';

import { storeAction } from '../store/unsyncedActions';
import { formatGuestName } from './guestText';

interface CheckIn extends Omit<UnsyncedUndo, 'type'> {
  guest?: Guest;
}

/** An undo is always stored and then synced, so it follows a scan that is unsynced or still in flight. */
export function useUndoCheckIn(onUndo?: () => void): Mutation<[checkIn: CheckIn]> {
  const { t } = useTranslation();
  return useMutation(
    async ({ guest, eventId, ticketId, scanId }: CheckIn) => {
      const isConfirmed = await requestConfirmation({
        title: t('checkIn.undo.title'),
        message:
          guest === undefined
            ? t('checkIn.undo.unlistedMessage')
            : t('checkIn.undo.message', {
                name: formatGuestName(t, guest.holderName, guest.hostName),
                reference: formatTicketReference(guest.reference),
              }),
        confirmLabel: t('checkIn.undo.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await storeAction({ type: 'undo', eventId, ticketId, scanId });
      showToast(t('checkIn.undo.done'));
      onUndo?.();
    },
    { allowsOffline: true },
  );
}
