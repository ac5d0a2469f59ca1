import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationButton } from '@/components/MutationButton';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { deleteEventDraftContract } from '@domain/events/contracts';

export function DeleteDraftButton({
  eventId,
  onDeleted,
}: {
  eventId: string;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const mutation = useMutation(async () => {
    const request = { title: t('events.deletion.title'), message: t('events.deletion.message') };
    if (!(await requestConfirmation({ ...request, confirmLabel: t('common.delete'), isDestructive: true })))
      return;
    await callFunction(deleteEventDraftContract, { eventId });
    onDeleted();
  });
  return (
    <MutationButton label={t('events.deletion.action')} icon={Trash} variant="danger" mutation={mutation} />
  );
}
