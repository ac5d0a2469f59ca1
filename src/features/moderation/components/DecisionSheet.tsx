import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { FormSheet } from '@/components/FormSheet';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { moderationReasonSchema } from '@domain/moderation/contracts';

const decisionFormSchema = z.object({ reason: moderationReasonSchema });

export interface Decision {
  title: string;
  message: string;
  confirmLabel: string;
  hasReasonField: boolean;
  onConfirm: (reason: string | null) => Promise<void>;
}

export function DecisionSheet({
  title,
  message,
  confirmLabel,
  hasReasonField,
  onConfirm,
  onClose,
}: Decision & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(decisionFormSchema, { reason: '' });
  const submission = useFormSubmit(form, async ({ reason }) => {
    await onConfirm(reason);
    onClose();
  });
  return (
    <FormSheet
      hasUnsavedText={form.formState.dirtyFields.reason === true && !submission.isPending}
      title={title}
      onClose={onClose}
    >
      <AppText color="textSecondary">{message}</AppText>
      {hasReasonField && (
        <FormTextField
          control={form.control}
          name="reason"
          label={t('moderation.reason.label')}
          hint={t('moderation.reason.hint')}
        />
      )}
      <SubmitButton mutation={submission} label={confirmLabel} variant="danger" />
      <Button label={t('common.cancel')} variant="text" onPress={onClose} />
    </FormSheet>
  );
}
