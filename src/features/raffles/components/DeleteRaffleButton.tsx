import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationButton } from '@/components/MutationButton';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import { closeScreen } from '@/lib/routes/navigation';
import { deleteRaffleContract } from '@domain/raffles/contracts';
import type { Raffle } from '@domain/raffles/raffle';

export function DeleteRaffleButton({ raffle: { id, title } }: { raffle: Raffle }): ReactNode {
  const { t } = useTranslation();
  const mutation = useMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('raffles.deletion.title'),
      message: t('raffles.deletion.message', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(deleteRaffleContract, { raffleId: id });
    showToast(t('raffles.deletion.done'));
    closeScreen();
  });
  return (
    <MutationButton label={t('raffles.deletion.action')} icon={Trash} variant="danger" mutation={mutation} />
  );
}
