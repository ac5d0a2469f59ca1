import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { layoutStyles, Row } from '@/components/Layout';
import { MutationButton } from '@/components/MutationButton';
import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { showToast } from '@/lib/overlays/toast';
import { closeScreen } from '@/lib/routes/navigation';
import { resolveReportContract } from '@domain/moderation/contracts';
import { isResolutionAllowed, type ContentReport, type Resolution } from '@domain/moderation/report';

import { DecisionButton, RemovalButton } from './DecisionButton';

export function ReportActions({ report }: { report: ContentReport }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { targetType } = report;

  async function resolveReport(resolution: Resolution, reason: string | null): Promise<void> {
    await callFunction(resolveReportContract, { reportId: report.id, resolution, reason });
    showToast(t('moderation.review.resolved'));
    // The admin can leave the screen before the response arrives.
    if (navigation.isFocused()) closeScreen();
  }

  const dismissal = useMutation(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('moderation.dismiss.title'),
      message: t('moderation.dismiss.message'),
      confirmLabel: t('moderation.dismiss.confirm'),
    });
    if (isConfirmed) await resolveReport('dismiss', null);
  });

  return (
    <>
      {targetType !== 'member' && (
        <RemovalButton
          targetType={targetType}
          variant="primary"
          onConfirm={(reason) => resolveReport('remove', reason)}
        />
      )}
      <Row>
        <MutationButton
          mutation={dismissal}
          label={t('moderation.dismiss.action')}
          variant="secondary"
          style={layoutStyles.fill}
        />
        {isResolutionAllowed(report, 'suspend') && (
          <DecisionButton
            label={t('moderation.suspend.action')}
            style={layoutStyles.fill}
            decision={{
              title: t('moderation.suspend.title'),
              message: t(`moderation.suspend.${targetType === 'member' ? 'message' : 'messageWithContent'}`),
              confirmLabel: t('moderation.suspend.confirm'),
              hasReasonField: true,
              onConfirm: (reason) => resolveReport('suspend', reason),
            }}
          />
        )}
      </Row>
    </>
  );
}
