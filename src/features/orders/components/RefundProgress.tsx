import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { usePolledCallable } from '@/hooks/usePolledCallable';
import { openScreen } from '@/lib/routes/navigation';
import { getRefundProgressContract } from '@domain/ticketing/contracts';
import { SECOND_MS } from '@domain/time/durations';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

export function RefundProgress({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const result = usePolledCallable(getRefundProgressContract, { eventId }, POLL_INTERVAL_MS);
  if (result.value === undefined) return <LoadPlaceholder state={result} cardCount={1} />;
  const { paymentCount, refundedCount, failingCount } = result.value;
  if (paymentCount === 0) return null;
  const isComplete = refundedCount === paymentCount;
  const summary = t('ticketing.progress.summary', { refundedCount, count: paymentCount });
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="bodyStrong">
        {t(isComplete ? 'ticketing.progress.complete' : 'ticketing.progress.running')}
      </AppText>
      <ProgressBar label={summary} value={refundedCount} maximum={paymentCount} />
      <AppText variant="caption" color="textMuted">
        {isComplete ? summary : `${summary} ${t('ticketing.progress.hint')}`}
      </AppText>
      <Notice message={result.errorMessage} tone="warning" />
      {failingCount > 0 && (
        <Button
          label={t('ticketing.progress.failing', { count: failingCount })}
          icon={TriangleAlert}
          variant="danger"
          onPress={() => openScreen('EventOrders', { eventId, filter: 'failing' })}
        />
      )}
    </Card>
  );
}
