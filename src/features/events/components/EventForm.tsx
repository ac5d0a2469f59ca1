import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormFields';
import { layoutStyles, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { FormImageField } from '@/features/media';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { callFunction } from '@/lib/backend/callFunction';
import { showToast } from '@/lib/overlays/toast';
import { closeScreen } from '@/lib/routes/navigation';
import { saveEventContract } from '@domain/events/contracts';
import type { ClubEvent } from '@domain/events/event';
import { eventFormSchema, type EventFormValues } from '@domain/events/eventForm';

import { useLinkedEnd } from '../core/useLinkedEnd';
import { DeleteDraftButton } from './DeleteDraftButton';
import { ScheduleFields, TicketFields, VenueFields } from './EventFormFields';

/** Edits `event`, or creates one when it is absent. */
export function EventForm({
  event,
  initialValues,
}: {
  event?: ClubEvent;
  initialValues: EventFormValues;
}): ReactNode {
  const { t } = useTranslation();
  const [requestId] = useState(randomUUID);
  const form = useZodForm(eventFormSchema, initialValues);
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const isPublished = event?.status === 'published';
  const { control } = form;
  useLinkedEnd(form);

  function closeForm(message: string): void {
    releaseGuard();
    showToast(message);
    closeScreen();
  }

  const { runMutation, isPending, isDisabled, errorMessage } = useFormSubmit(
    form,
    async (fields, status: 'draft' | 'published') => {
      await callFunction(saveEventContract, { ...fields, status, eventId: event?.id, requestId });
      closeForm(t(isPublished ? 'common.saved' : `events.form.savedAs.${status}`));
    },
  );

  return (
    <StackScreen
      title={t(event ? 'events.form.editTitle' : 'events.form.newTitle')}
      footer={
        <>
          <Notice message={errorMessage} />
          <Row>
            {!isPublished && (
              <Button
                label={t('events.form.saveDraft')}
                variant="secondary"
                isDisabled={isDisabled}
                onPress={() => runMutation('draft')}
                style={layoutStyles.fill}
              />
            )}
            <Button
              label={t(isPublished ? 'events.form.saveChanges' : 'events.form.publish')}
              isLoading={isPending}
              isDisabled={isDisabled}
              onPress={() => runMutation('published')}
              style={layoutStyles.fill}
            />
          </Row>
        </>
      }
    >
      <ScrollContent>
        {event !== undefined && event.confirmedSeatCount > 0 && (
          <Notice tone="accent" message={t('events.form.holdersNotice')} />
        )}
        <FormTextField control={control} name="title" label={t('events.form.title')} />
        <FormTextField control={control} name="description" label={t('events.form.description')} multiline />
        <FormImageField control={control} name="coverUrl" label={t('events.form.cover')} purpose="cover" />
        <ScheduleFields control={control} />
        <VenueFields control={control} />
        <TicketFields control={control} />
        {event?.status === 'draft' && (
          <DeleteDraftButton eventId={event.id} onDeleted={() => closeForm(t('events.deletion.done'))} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
