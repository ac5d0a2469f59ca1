import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { measureFormDuration, type EventFormOutput, type EventFormValues } from '@domain/events/eventForm';
import { isLocalDateTime, shiftLocalDateTime } from '@domain/time/timeZones';

/** Keeps the event's duration when its start changes. */
export function useLinkedEnd({
  getValues,
  setValue,
  subscribe,
}: UseFormReturn<EventFormValues, unknown, EventFormOutput>): void {
  useEffect(() => {
    // Stored, because a date that is being typed passes through invalid values.
    let durationMs = measureFormDuration(getValues());
    return subscribe({
      formState: { values: true },
      callback({ name, type, values }) {
        if (!isLocalDateTime(values.start)) return;
        // An update from the server has no `type`, and brings its own end.
        const isStartEdit = name === 'start' && type === 'change';
        if (!isStartEdit || durationMs === null) durationMs = measureFormDuration(values);
        else
          setValue('end', shiftLocalDateTime(values.start, durationMs), {
            shouldDirty: true,
            shouldValidate: true,
          });
      },
    });
  }, [getValues, setValue, subscribe]);
}
