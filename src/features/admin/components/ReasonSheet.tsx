import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { FormTextField } from '@/components/form/FormFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { FormSheet } from '@/components/FormSheet';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import type { Member } from '@domain/members/member';
import { statusReasonSchema } from '@domain/membership/contracts';

import { changeMemberStatus } from '../services/changeMemberStatus';

const REASON_FORM_SCHEMAS = {
  member_declined: z.object({ reason: statusReasonSchema }),
  member_suspended: z.object({ reason: statusReasonSchema.min(1) }),
};

interface ReasonSheetProps {
  onClose: () => void;
  members: readonly Member[];
  action: keyof typeof REASON_FORM_SCHEMAS;
}

/** Confirms a decline or a suspension, and asks for the reason that `members` will read. */
export function ReasonSheet({ members, action, onClose }: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(REASON_FORM_SCHEMAS[action], { reason: '' });
  const submission = useFormSubmit(form, async ({ reason }) => {
    await changeMemberStatus(members, action, reason);
    onClose();
  });
  return (
    <FormSheet
      title={t(`admin.reason.${action}.title`, { count: members.length, name: members[0]?.firstName })}
      hasUnsavedText={form.formState.isDirty}
      onClose={onClose}
    >
      <AppText color="textSecondary">{t(`admin.reason.${action}.message`)}</AppText>
      <FormTextField
        control={form.control}
        name="reason"
        label={t(`admin.reason.${action}.label`)}
        hint={t('admin.reason.hint')}
        multiline
      />
      <SubmitButton label={t(`admin.actions.${action}`)} variant="danger" mutation={submission} />
    </FormSheet>
  );
}
