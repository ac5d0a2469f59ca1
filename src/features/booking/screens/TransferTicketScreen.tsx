import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/MemberPicker';
import { Hint } from '@/components/Notice';
import { StackScreen } from '@/components/Screen';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import type { ScreenProps } from '@/lib/routes';
import { openTab } from '@/lib/routes/navigation';
import type { Profile } from '@domain/members/member';
import { formatMemberNumber } from '@domain/members/memberNumber';
import { transferTicketContract } from '@domain/ticketing/contracts';

export function TransferTicketScreen({ params }: ScreenProps<'TransferTicket'>): ReactNode {
  const { t } = useTranslation();
  const { runMutation, isDisabled } = useMutation(async ({ id, firstName: name }: Profile) => {
    const memberNumber = t('common.memberNumber', { number: formatMemberNumber(id) });
    const isConfirmed = await requestConfirmation({
      title: t('booking.transfer.confirmTitle', { name, memberNumber }),
      message: t('booking.transfer.confirmMessage'),
      confirmLabel: t('booking.transfer.confirm'),
    });
    if (!isConfirmed) return;
    await callFunction(transferTicketContract, { ticketId: params.ticketId, recipientId: id });
    showToast(t('booking.transfer.done', { name }));
    openTab('Wallet');
  });
  return (
    <StackScreen title={t('booking.transfer.title')}>
      <MemberPicker
        header={<Hint icon={Info} message={t('booking.transfer.hint')} />}
        isDisabled={isDisabled}
        onSelect={runMutation}
      />
    </StackScreen>
  );
}
