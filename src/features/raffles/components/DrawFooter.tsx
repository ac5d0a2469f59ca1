import Dices from 'lucide-react-native/icons/dices';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MutationButton } from '@/components/MutationButton';
import { Hint } from '@/components/Notice';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import { DRAW_TIMEOUT_SECONDS, drawRaffleContract } from '@domain/raffles/contracts';
import type { Raffle } from '@domain/raffles/raffle';
import { SECOND_MS } from '@domain/time/durations';

export function DrawFooter({ raffle, isOpen }: { raffle: Raffle; isOpen: boolean }): ReactNode {
  const { t } = useTranslation();
  const count = raffle.winnerCount;
  const mutation = useMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('raffles.draw.confirmTitle', { count }),
      message: t('raffles.draw.confirmMessage'),
      confirmLabel: t('raffles.draw.confirm'),
    });
    if (!isConfirmed) return;
    await callFunction(
      drawRaffleContract,
      { raffleId: raffle.id },
      { timeoutMs: DRAW_TIMEOUT_SECONDS * SECOND_MS },
    );
    showToast(t('raffles.draw.completed'));
  });
  return (
    <>
      {isOpen && <Hint icon={Info} message={t('refusals.raffle_still_open')} />}
      <MutationButton
        label={t('raffles.draw.start', { count })}
        icon={Dices}
        mutation={{ ...mutation, isDisabled: mutation.isDisabled || isOpen }}
      />
    </>
  );
}
