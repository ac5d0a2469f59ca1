import { randomUUID } from 'expo-crypto';
import Crown from 'lucide-react-native/icons/crown';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import {
  FormDateTimeField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from '@/components/form/FormFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import { closeScreen } from '@/lib/routes/navigation';
import { saveRaffleContract } from '@domain/raffles/contracts';
import { getRaffleStatus, RAFFLE_KINDS, type Raffle } from '@domain/raffles/raffle';
import { convertRaffleToForm, createBlankRaffleForm, raffleFormSchema } from '@domain/raffles/raffleForm';
import { formatTimeZoneCity } from '@domain/time/timeZoneNames';

import { EventField } from './EventField';

/** Edits `raffle`, or creates one when it is absent. */
export function RaffleForm({ raffle }: { raffle?: Raffle }): ReactNode {
  const { t } = useTranslation();
  const { locale, deviceTimeZone } = useFormatters();
  const [requestId] = useState(randomUUID);
  const [blankValues] = useState(() => createBlankRaffleForm(new Date(), deviceTimeZone));
  const form = useZodForm(
    raffleFormSchema,
    raffle ? convertRaffleToForm(raffle, deviceTimeZone) : blankValues,
  );
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });

  const submission = useFormSubmit(form, async (fields) => {
    const now = new Date();
    const closesEarly = raffle && getRaffleStatus(raffle, now) === 'open' && new Date(fields.closesAt) <= now;
    const isConfirmed =
      !closesEarly ||
      (await requestConfirmation({
        title: t('raffles.form.closeEarly.title'),
        message: t('raffles.form.closeEarly.message'),
        confirmLabel: t('raffles.form.closeEarly.confirm'),
      }));
    if (!isConfirmed) return;
    await callFunction(saveRaffleContract, { ...fields, raffleId: raffle?.id, requestId });
    releaseGuard();
    showToast(t(raffle ? 'common.saved' : 'raffles.form.published'));
    closeScreen();
  });

  return (
    <StackScreen
      title={t(raffle ? 'raffles.form.editTitle' : 'raffles.form.newTitle')}
      footer={
        <SubmitButton label={t(raffle ? 'common.save' : 'raffles.form.publish')} mutation={submission} />
      }
    >
      <ScrollContent>
        <FormTextField control={control} name="title" label={t('raffles.form.title')} />
        <FormTextField control={control} name="prize" label={t('raffles.prize')} multiline />
        <Section title={t('raffles.form.entrants')}>
          <FormSelectField
            control={control}
            name="kind"
            label={t('raffles.form.kind')}
            hint={t(`raffles.form.kindHints.${kind}`)}
            options={RAFFLE_KINDS.map((value) => ({
              value,
              label: t(`raffles.kinds.${value}`),
              description: t(`raffles.form.kindHints.${value}`),
            }))}
          />
          {kind === 'event' && <EventField control={control} />}
          <FormTextField
            control={control}
            name="maxEntriesPerMember"
            label={t('raffles.form.maxEntriesPerMember')}
            inputMode="numeric"
          />
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="vipOnly"
              icon={Crown}
              title={t('events.form.vipOnly')}
              subtitle={t('events.form.vipOnlyHint')}
            />
          </RowGroup>
        </Section>
        <Section title={t('raffles.form.draw')}>
          <FormDateTimeField
            control={control}
            name="closesAt"
            label={t('raffles.schedule.open')}
            hint={t(raffle ? 'raffles.form.closesAtEditHint' : 'raffles.form.closesAtHint', {
              city: formatTimeZoneCity(deviceTimeZone, locale),
            })}
          />
          <FormTextField
            control={control}
            name="winnerCount"
            label={t('raffles.form.winnerCount')}
            inputMode="numeric"
          />
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
