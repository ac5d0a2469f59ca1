import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { FormSheet } from '@/components/FormSheet';
import { MutationButton } from '@/components/MutationButton';
import { useMutation } from '@/hooks/useMutation';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import type { PasskeySummary } from '@domain/passkeys/contracts';
import { passkeyNameSchema } from '@domain/passkeys/passkey';

import { removePasskey, renamePasskey } from '../services/passkeyActions';

export function PasskeySheet({
  passkey,
  onClose,
}: {
  passkey: PasskeySummary;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(passkeyNameSchema, { name: passkey.name });
  const renaming = useFormSubmit(form, async ({ name }) => {
    await renamePasskey(passkey.id, name);
    onClose();
  });
  const removal = useMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('passkeys.removal.title'),
      message: t('passkeys.removal.message', { name: passkey.name }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removePasskey(passkey.id);
    onClose();
    showToast(t('passkeys.removal.done'));
  });
  return (
    <FormSheet hasUnsavedText={form.formState.isDirty} title={t('passkeys.edit')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('passkeys.name')}
        hint={t('passkeys.nameHint')}
        enterKeyHint="done"
        onSubmitEditing={() => renaming.runMutation()}
      />
      <SubmitButton label={t('common.save')} mutation={renaming} />
      <MutationButton label={t('passkeys.removal.action')} icon={Trash} variant="danger" mutation={removal} />
    </FormSheet>
  );
}
