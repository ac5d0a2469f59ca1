import { openSettings } from 'expo-linking';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, type ButtonProps } from '@/components/Button';
import { useMutation } from '@/hooks/useMutation';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import { getServices } from '@/lib/services';
import { defineDeviceValue, useStoredValue } from '@/lib/storage/storedValue';
import { addCalendarEntry } from '@/platform/calendar';
import { createCalendarEntry } from '@domain/calendar/calendarEntry';
import type { ClubEvent } from '@domain/events/event';

const MAX_RECORDED_ADDITION_COUNT = 200;

const recordedAdditions = defineDeviceValue('calendarAdditions', z.array(z.string()), []);

export function CalendarButton({
  event,
  style,
}: {
  event: ClubEvent;
  style?: ButtonProps['style'];
}): ReactNode {
  const { t } = useTranslation();
  // A rescheduled event reads "Add to calendar" again.
  const additionKey = `${event.id}/${event.startsAt.toISOString()}`;
  const isAdded = useStoredValue(recordedAdditions).includes(additionKey);

  const confirmStep = (step: 'duplicate' | 'permission'): Promise<boolean> =>
    requestConfirmation({
      title: t(`calendar.${step}.title`),
      message: t(`calendar.${step}.message`),
      confirmLabel: t(`calendar.${step}.confirm`),
    });

  async function addEvent(): Promise<void> {
    if (isAdded && !(await confirmStep('duplicate'))) return;
    const outcome = await addCalendarEntry(createCalendarEntry(event, getServices().settings.linkOrigin));
    if (outcome === 'added') {
      await recordedAdditions.updateValue((keys) =>
        [additionKey, ...keys].slice(0, MAX_RECORDED_ADDITION_COUNT),
      );
      showToast(t('calendar.addedMessage'));
    } else if (outcome === 'no_calendar') showToast(t('calendar.noCalendar'), 'error');
    else if (await confirmStep('permission')) await openSettings();
  }

  const { runMutation, isDisabled } = useMutation(addEvent, { allowsOffline: true });
  return (
    <Button
      label={t(isAdded ? 'calendar.added' : 'calendar.add')}
      icon={isAdded ? CalendarCheck : CalendarPlus}
      variant="secondary"
      isDisabled={isDisabled}
      style={style}
      onPress={runMutation}
    />
  );
}
