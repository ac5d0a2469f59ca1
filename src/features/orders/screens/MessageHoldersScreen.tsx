import { randomUUID } from 'expo-crypto';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { EventLoader, EventSummary } from '@/features/events';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import type { ScreenProps } from '@/lib/routes';
import { closeScreen } from '@/lib/routes/navigation';
import { messageHoldersContract } from '@domain/ticketing/contracts';

const messageFormSchema = messageHoldersContract.input.pick({ message: true });

export function MessageHoldersScreen({ params: { eventId } }: ScreenProps<'MessageHolders'>): ReactNode {
  const { t } = useTranslation();
  const [requestId] = useState(randomUUID);
  const form = useZodForm(messageFormSchema, { message: '' });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  const mutation = useFormSubmit(form, async ({ message }) => {
    const isConfirmed = await requestConfirmation({
      title: t('ticketing.message.confirmTitle'),
      message: t('ticketing.message.confirmMessage'),
      confirmLabel: t('ticketing.message.confirm'),
    });
    if (!isConfirmed) return;
    await callFunction(messageHoldersContract, { eventId, message, requestId });
    releaseGuard();
    showToast(t('ticketing.message.sent'));
    closeScreen();
  });

  return (
    <EventLoader eventId={eventId}>
      {(event) => (
        <StackScreen
          title={t('ticketing.message.title')}
          footer={<SubmitButton mutation={mutation} label={t('ticketing.message.send')} icon={Send} />}
        >
          <ScrollContent>
            <EventSummary event={event} />
            <FormTextField
              control={form.control}
              name="message"
              label={t('ticketing.message.label')}
              placeholder={t('ticketing.message.placeholder')}
              hint={t('ticketing.message.hint')}
              multiline
            />
          </ScrollContent>
        </StackScreen>
      )}
    </EventLoader>
  );
}
