import { randomUUID } from 'expo-crypto';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { FormSelectField, FormTextField } from '@/components/form/FormFields';
import { ListRow } from '@/components/ListRow';
import { Hint, Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useFormSubmit, useZodForm } from '@/hooks/useZodForm';
import { callFunction } from '@/lib/backend/callFunction';
import { showToast } from '@/lib/overlays/toast';
import { createReportContract, reportFieldsSchema } from '@domain/moderation/contracts';
import { isBlockingReport, REPORT_REASONS, type ReportTarget } from '@domain/moderation/report';

/** Asks for a reason first, then for optional details. */
export function ReportSheet({ target, onClose }: { target: ReportTarget; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [requestId] = useState(randomUUID);
  const form = useZodForm(reportFieldsSchema, { reason: null, details: '' });
  const { control } = form;
  const { field: reasonField } = useController({ control, name: 'reason' });
  const reasonOptions = REPORT_REASONS.map((value) => ({ value, label: t(`moderation.reasons.${value}`) }));

  const { runMutation, isPending, isDisabled, errorMessage } = useFormSubmit(form, async (fields) => {
    const { hasBlocked } = await callFunction(createReportContract, { ...target, ...fields, requestId });
    onClose();
    showToast(t(hasBlocked ? 'moderation.report.sentAndBlocked' : 'moderation.report.sent'));
  });

  return (
    <Sheet title={t(`moderation.report.titles.${target.targetType}`)} onClose={onClose}>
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
          {isBlockingReport(target) && <Hint icon={Ban} message={t('moderation.report.blockHint')} />}
          <Notice message={errorMessage} />
          <Button
            label={t('moderation.report.send')}
            isLoading={isPending}
            isDisabled={isDisabled}
            onPress={runMutation}
          />
        </>
      )}
    </Sheet>
  );
}
