import { useTranslation } from 'react-i18next';

import { useMutation, type Mutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import { cancelRsvpContract } from '@domain/ticketing/contracts';

export function useCancelRsvp(eventId: string): Mutation {
  const { t } = useTranslation();
  return useMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('booking.cancelRsvp.title'),
      message: t('booking.cancelRsvp.message'),
      confirmLabel: t('booking.cancelRsvp.action'),
      cancelLabel: t('booking.cancelRsvp.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(cancelRsvpContract, { eventId });
    showToast(t('booking.cancelRsvp.done'));
  });
}
