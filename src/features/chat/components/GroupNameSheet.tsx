import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/Sheet';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { groupFieldsSchema } from '@domain/chat/contracts';

interface GroupNameSheetProps {
  title: string;
  submitLabel: string;
  initialName: string;
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

/** The form's state lives inside the sheet, so that a keystroke renders in one pass. */
function GroupNameForm({
  submitLabel,
  initialName,
  onSubmit,
}: Omit<GroupNameSheetProps, 'title' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(groupFieldsSchema, { name: initialName });
  const submission = useFormSubmit(form, ({ name }) => onSubmit(name));
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('chat.group.nameLabel')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submission.runMutation()}
      />
      <SubmitButton label={submitLabel} mutation={submission} />
    </>
  );
}

export function GroupNameSheet({ title, onClose, ...formProps }: GroupNameSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <GroupNameForm {...formProps} />
    </Sheet>
  );
}
