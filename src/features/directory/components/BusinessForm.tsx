import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSelectField, FormTextField } from '@/components/form/FormFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { EMAIL_INPUT_PROPS, URL_INPUT_PROPS } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { FormImageField } from '@/features/media';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatters } from '@/hooks/useFormatters';
import { useProfile } from '@/hooks/useProfile';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { callFunction } from '@/lib/backend/callFunction';
import { showToast } from '@/lib/overlays/toast';
import { closeScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import type { Business } from '@domain/directory/business';
import { BUSINESS_CATEGORIES, CATEGORY_NAMES } from '@domain/directory/categories';
import {
  businessFieldsSchema,
  saveBusinessContract,
  type BusinessFormValues,
} from '@domain/directory/contracts';

function createFormValues(business: Business | undefined): BusinessFormValues {
  return {
    name: business?.name ?? '',
    category: business?.category ?? null,
    description: business?.description ?? '',
    logoUrl: business?.logoUrl ?? null,
    offer: business?.offer ?? '',
    website: business?.website ?? '',
    contactEmail: business?.contactEmail ?? '',
  };
}

/** Edits `business`, or creates one for `ownerId` when it is absent. */
export function BusinessForm({
  business,
  ownerId,
}: {
  business?: Business;
  ownerId: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const member = useMember();
  const isOwner = ownerId === member.id;
  const needsApproval = member.role !== 'admin';
  const otherOwner = useProfile(isOwner ? null : ownerId);
  const navigation = useNavigation();
  const [requestId] = useState(randomUUID);
  const form = useZodForm(businessFieldsSchema, createFormValues(business));
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const { control } = form;
  const creationTitle = t(isOwner ? 'directory.add' : 'directory.admin.create');

  const submission = useFormSubmit(form, async (fields) => {
    const request = { ...fields, businessId: business?.id, ownerId, requestId };
    const { status } = await callFunction(saveBusinessContract, request);
    releaseGuard();
    showToast(t(needsApproval && status === 'pending' ? 'directory.form.submitted' : 'common.saved'));
    if (navigation.isFocused()) closeScreen();
  });

  return (
    <StackScreen
      title={business ? t('directory.form.editTitle') : creationTitle}
      subtitle={otherOwner ? t('directory.form.owner', { name: otherOwner.firstName }) : undefined}
      footer={
        <SubmitButton
          mutation={submission}
          label={t(needsApproval ? 'directory.form.submit' : 'common.save')}
        />
      }
    >
      <ScrollContent>
        {needsApproval && (
          <Notice
            tone="accent"
            icon={Hourglass}
            message={t(
              `directory.form.${business?.status === 'listed' ? 'reapprovalNotice' : 'approvalNotice'}`,
            )}
          />
        )}
        <FormTextField
          control={control}
          name="name"
          label={t('directory.form.name')}
          autoCapitalize="words"
          autoComplete="organization"
        />
        <FormSelectField
          control={control}
          name="category"
          label={t('directory.form.category')}
          options={BUSINESS_CATEGORIES.map((value) => ({ value, label: CATEGORY_NAMES[value][locale] }))}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('directory.form.description')}
          multiline
        />
        <FormImageField control={control} name="logoUrl" purpose="logo" label={t('directory.form.logo')} />
        <FormTextField
          control={control}
          name="offer"
          label={t('directory.form.offer')}
          hint={t('directory.form.offerHint')}
        />
        <Section title={t('directory.detail.contact')}>
          <FormTextField
            control={control}
            name="website"
            label={t('directory.form.website')}
            {...URL_INPUT_PROPS}
          />
          <FormTextField
            control={control}
            name="contactEmail"
            label={t('directory.form.contactEmail')}
            {...EMAIL_INPUT_PROPS}
          />
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
