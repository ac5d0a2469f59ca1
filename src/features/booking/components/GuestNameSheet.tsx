import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormFields';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { callFunction } from '@/lib/backend/callFunction';
import { closeSheets } from '@/lib/overlays/sheets';
import { renameGuestContract } from '@domain/ticketing/contracts';
import type { Ticket } from '@domain/tickets/ticket';

export function GuestNameSheet({ ticket, onClose }: { ticket: Ticket; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(renameGuestContract.input, { ticketId: ticket.id, holderName: ticket.holderName });
  const { runMutation, isPending, isDisabled, errorMessage } = useFormSubmit(form, async (input) => {
    await callFunction(renameGuestContract, input);
    closeSheets();
  });
  return (
    <Sheet title={t('booking.guestName.edit')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="holderName"
        label={t('booking.guestName.label')}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => runMutation()}
      />
      <Notice message={errorMessage} />
      <Button label={t('common.save')} isLoading={isPending} isDisabled={isDisabled} onPress={runMutation} />
    </Sheet>
  );
}
