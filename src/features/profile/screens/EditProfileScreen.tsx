import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { FormTextField } from '@/components/form/FormFields';
import { ListRow } from '@/components/ListRow';
import { SubmitButton } from '@/components/form/SubmitButton';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { FormImageField } from '@/features/media';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { callFunction } from '@/lib/backend/callFunction';
import { showToast } from '@/lib/overlays/toast';
import { closeScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import { mediaUrlSchema } from '@domain/fields';
import { profileFormSchema, updateProfileContract } from '@domain/profile/contracts';

import { MemberCard } from '../components/MemberCard';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { firstName, photoUrl, email } = useMember();
  const form = useZodForm(profileFormSchema, { firstName, photoUrl });
  const [draftName, draftPhotoUrl] = useWatch({ control: form.control, name: ['firstName', 'photoUrl'] });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async (fields) => {
    await callFunction(updateProfileContract, fields);
    releaseGuard();
    showToast(t('common.saved'));
    closeScreen();
  });

  return (
    <StackScreen
      title={t('profile.edit.title')}
      footer={<SubmitButton label={t('common.save')} mutation={submission} />}
    >
      <ScrollContent>
        <MemberCard
          draft={{
            firstName: draftName.trim(),
            photoUrl: mediaUrlSchema.safeParse(draftPhotoUrl).data ?? null,
          }}
        />
        <FormImageField
          control={form.control}
          name="photoUrl"
          purpose="photo"
          label={t('profile.edit.photo')}
        />
        <FormTextField
          control={form.control}
          name="firstName"
          label={t('profile.edit.firstName')}
          hint={t('profile.edit.visibility')}
          autoComplete="given-name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => submission.runMutation()}
        />
        <RowGroup>
          <ListRow icon={Mail} title={email} subtitle={t('profile.edit.emailVisibility')} />
        </RowGroup>
      </ScrollContent>
    </StackScreen>
  );
}
