import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { FormSheet } from '@/components/FormSheet';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { groupFieldsSchema } from '@domain/chat/contracts';

interface GroupNameSheetProps {
  title: string;
  submitLabel: string;
  initialName: string;
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

export function GroupNameSheet({
  title,
  submitLabel,
  initialName,
  onSubmit,
  onClose,
}: GroupNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(groupFieldsSchema, { name: initialName });
  const submission = useFormSubmit(form, ({ name }) => onSubmit(name));
  return (
    <FormSheet
      title={title}
      hasUnsavedText={form.formState.isDirty && !submission.isPending}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('chat.group.nameLabel')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submission.runMutation()}
      />
      <SubmitButton label={submitLabel} mutation={submission} />
    </FormSheet>
  );
}
