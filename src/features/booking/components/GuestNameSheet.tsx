import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { FormSheet } from '@/components/FormSheet';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { callFunction } from '@/lib/backend/callFunction';
import { closeSheets } from '@/lib/overlays/sheets';
import { renameGuestContract } from '@domain/ticketing/contracts';
import type { Ticket } from '@domain/tickets/ticket';

export function GuestNameSheet({ ticket, onClose }: { ticket: Ticket; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(renameGuestContract.input, { ticketId: ticket.id, holderName: ticket.holderName });
  const mutation = useFormSubmit(form, async (input) => {
    await callFunction(renameGuestContract, input);
    closeSheets();
  });
  return (
    <FormSheet
      hasUnsavedText={form.formState.isDirty && !mutation.isPending}
      title={t('booking.guestName.edit')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="holderName"
        label={t('booking.guestName.label')}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => mutation.runMutation()}
      />
      <SubmitButton mutation={mutation} label={t('common.save')} />
    </FormSheet>
  );
}
