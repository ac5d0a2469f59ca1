import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoadState } from '@/hooks/useRemoteValue';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonProps } from './Skeleton';

/** The loading, offline and error states. Renders nothing once `state` is ready. */
export function LoadPlaceholder({
  state,
  ...skeletonProps
}: SkeletonProps & { state: LoadState }): ReactNode {
  const { t } = useTranslation();
  if (state.status === 'ready') return null;
  if (state.status === 'loading') return <Skeleton {...skeletonProps} />;
  const content =
    state.status === 'offline'
      ? { icon: WifiOff, title: t('common.offline.title'), message: t('common.offline.message') }
      : {
          icon: CloudAlert,
          title: t('common.errors.loadTitle'),
          message: state.errorMessage ?? t('common.errors.unexpected'),
        };
  return (
    <EmptyState {...content} tone="warning">
      <Button label={t('common.retry')} variant="secondary" onPress={state.retryLoad} />
    </EmptyState>
  );
}
