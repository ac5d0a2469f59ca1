import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Laptop from 'lucide-react-native/icons/laptop';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { FormSwitchRow, FormTextField } from '@/components/form/FormFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { URL_INPUT_PROPS } from '@/components/form/TextField';
import { Hint } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { callFunction } from '@/lib/backend/callFunction';
import { showToast } from '@/lib/overlays/toast';
import type { ScreenProps } from '@/lib/routes';
import { closeScreen } from '@/lib/routes/navigation';
import { jobFieldsSchema, saveJobContract, type JobFields } from '@domain/jobs/contracts';
import { JOB_LIFETIME_DAYS, type Job } from '@domain/jobs/job';

import { JobLoader } from '../components/JobLoader';

function createFormValues(job: Job | undefined): JobFields {
  return {
    title: job?.title ?? '',
    company: job?.company ?? '',
    location: job?.location ?? '',
    remote: job?.remote ?? false,
    description: job?.description ?? '',
    applyContact: job?.applyContact ?? '',
  };
}

/** Edits `job`, or posts one when it is absent. */
function JobForm({ job }: { job?: Job }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [requestId] = useState(randomUUID);
  const form = useZodForm(jobFieldsSchema, createFormValues(job));
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const { control } = form;

  const submission = useFormSubmit(form, async (fields) => {
    await callFunction(saveJobContract, { ...fields, jobId: job?.id, requestId });
    releaseGuard();
    showToast(t(job ? 'common.saved' : 'jobs.form.published'));
    if (navigation.isFocused()) closeScreen();
  });

  return (
    <StackScreen
      title={t(job ? 'jobs.form.editTitle' : 'jobs.post')}
      footer={<SubmitButton mutation={submission} label={t(job ? 'common.save' : 'jobs.form.publish')} />}
    >
      <ScrollContent>
        <FormTextField control={control} name="title" label={t('jobs.form.title')} autoCapitalize="words" />
        <FormTextField
          control={control}
          name="company"
          label={t('jobs.form.company')}
          autoCapitalize="words"
          autoComplete="organization"
        />
        <FormTextField
          control={control}
          name="location"
          label={t('jobs.form.location')}
          autoCapitalize="words"
        />
        <RowGroup>
          <FormSwitchRow
            control={control}
            name="remote"
            icon={Laptop}
            title={t('jobs.remote')}
            subtitle={t('jobs.form.remoteHint')}
          />
        </RowGroup>
        <FormTextField
          control={control}
          name="description"
          label={t('jobs.form.description')}
          hint={t('jobs.form.descriptionHint')}
          multiline
        />
        <FormTextField
          control={control}
          name="applyContact"
          label={t('jobs.form.applyContact')}
          hint={t('jobs.form.applyContactHint')}
          {...URL_INPUT_PROPS}
        />
        {!job && (
          <Hint icon={CalendarClock} message={t('jobs.form.expiryHint', { days: JOB_LIFETIME_DAYS })} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function JobFormScreen({ params }: ScreenProps<'JobForm'>): ReactNode {
  if (params?.jobId === undefined) return <JobForm />;
  return <JobLoader jobId={params.jobId}>{(job) => <JobForm job={job} />}</JobLoader>;
}
