import { useState, type ReactNode } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/lib/routes';
import { convertEventToForm, createBlankEventForm, duplicateEventForm } from '@domain/events/eventForm';

import { EventForm } from '../components/EventForm';
import { EventLoader } from '../components/EventLoader';

export function EventFormScreen({ params = {} }: ScreenProps<'EventForm'>): ReactNode {
  const { locale, deviceTimeZone } = useFormatters();
  const [now] = useState(() => new Date());
  const { eventId, templateId } = params;
  if (eventId !== undefined) {
    return (
      <EventLoader eventId={eventId}>
        {(event) => <EventForm event={event} initialValues={convertEventToForm(event, locale)} />}
      </EventLoader>
    );
  }
  if (templateId !== undefined) {
    return (
      <EventLoader eventId={templateId}>
        {(event) => <EventForm initialValues={duplicateEventForm(event, locale, now)} />}
      </EventLoader>
    );
  }
  return <EventForm initialValues={createBlankEventForm(now, deviceTimeZone)} />;
}
