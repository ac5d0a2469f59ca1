import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import { isFreeEvent, type ClubEvent } from '@domain/events/event';
import { cancelEventContract } from '@domain/ticketing/contracts';

export function CancelEventRow({ event }: { event: ClubEvent }): ReactNode {
  const { t } = useTranslation();
  const { runMutation, isDisabled } = useMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('ticketing.cancellation.confirmTitle'),
      message: t(`ticketing.cancellation.confirmMessage.${isFreeEvent(event) ? 'free' : 'paid'}`),
      confirmLabel: t('ticketing.cancellation.action'),
      cancelLabel: t('ticketing.cancellation.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(cancelEventContract, { eventId: event.id });
    showToast(t('ticketing.cancellation.done'));
  });
  return (
    <ListRow
      icon={CalendarX}
      tone="error"
      title={t('ticketing.cancellation.action')}
      hasChevron={false}
      isDisabled={isDisabled}
      onPress={runMutation}
    />
  );
}
