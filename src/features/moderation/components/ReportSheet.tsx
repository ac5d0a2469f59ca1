import { randomUUID } from 'expo-crypto';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { FormSelectField, FormTextField } from '@/components/form/FormFields';
import { SubmitButton } from '@/components/form/SubmitButton';
import { FormSheet } from '@/components/FormSheet';
import { ListRow } from '@/components/ListRow';
import { Hint, Notice } from '@/components/Notice';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { callFunction } from '@/lib/backend/callFunction';
import { showToast } from '@/lib/overlays/toast';
import { MAX_BLOCK_COUNT } from '@domain/moderation/block';
import { createReportContract, reportFieldsSchema } from '@domain/moderation/contracts';
import { isBlockingReport, REPORT_REASONS, type ReportTarget } from '@domain/moderation/report';

import { useBlockedMemberIds } from '../core/useBlocks';

function BlockNotice({ targetId }: Pick<ReportTarget, 'targetId'>): ReactNode {
  const { t } = useTranslation();
  const blockedMemberIds = useBlockedMemberIds();
  if (blockedMemberIds.size < MAX_BLOCK_COUNT || blockedMemberIds.has(targetId))
    return <Hint icon={Ban} message={t('moderation.report.blockHint')} />;
  return (
    <Notice tone="warning" message={t('moderation.report.blockListFull', { maximum: MAX_BLOCK_COUNT })} />
  );
}

/** Asks for a reason first, then for optional details. */
export function ReportSheet({ target, onClose }: { target: ReportTarget; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [requestId] = useState(randomUUID);
  const form = useZodForm(reportFieldsSchema, { reason: null, details: '' });
  const { control } = form;
  const { field: reasonField } = useController({ control, name: 'reason' });
  const reasonOptions = REPORT_REASONS.map((value) => ({ value, label: t(`moderation.reasons.${value}`) }));

  const submission = useFormSubmit(form, async (fields) => {
    const { hasBlocked } = await callFunction(createReportContract, { ...target, ...fields, requestId });
    onClose();
    if (hasBlocked) showToast(t('moderation.report.sentAndBlocked'));
    else if (isBlockingReport(target)) showToast(t('moderation.report.sentWithoutBlock'), 'error');
    else showToast(t('moderation.report.sent'));
  });

  return (
    <FormSheet
      hasUnsavedText={form.formState.dirtyFields.details === true && !submission.isPending}
      title={t(`moderation.report.titles.${target.targetType}`)}
      onClose={onClose}
    >
      {reasonField.value === null ? (
        <>
          <AppText color="textSecondary">{t('moderation.report.question')}</AppText>
          <RowGroup>
            {reasonOptions.map(({ value, label }) => (
              <ListRow key={value} title={label} onPress={() => reasonField.onChange(value)} />
            ))}
          </RowGroup>
        </>
      ) : (
        <>
          <FormSelectField
            control={control}
            name="reason"
            label={t('moderation.report.reason')}
            options={reasonOptions}
          />
          <FormTextField
            control={control}
            name="details"
            label={t('moderation.report.details')}
            hint={target.targetType === 'message' ? t('moderation.report.messageHint') : undefined}
            multiline
          />
          {isBlockingReport(target) && <BlockNotice targetId={target.targetId} />}
          <SubmitButton mutation={submission} label={t('moderation.report.send')} />
        </>
      )}
    </FormSheet>
  );
}
