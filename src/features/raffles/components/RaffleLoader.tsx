import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import type { LoadState } from '@/hooks/useRemoteValue';
import { openTab } from '@/lib/routes/navigation';
import { raffleCollection, type Raffle } from '@domain/raffles/raffle';

/** The whole screen while there is no raffle to show. A `ready` state means that none was found. */
export function RafflePlaceholder({ state }: { state: LoadState }): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('raffles.detail.title')}>
      <ScrollContent>
        <LoadPlaceholder state={state} cardCount={1} coverHeight={176} />
        {state.status === 'ready' && (
          <EmptyState icon={Gift} title={t('raffles.notFound.title')} message={t('raffles.notFound.message')}>
            <Button
              label={t('raffles.browse')}
              variant="secondary"
              onPress={() => openTab('Community', { segment: 'raffles' })}
            />
          </EmptyState>
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function RaffleLoader({
  raffleId,
  children,
}: {
  raffleId: string;
  children: (raffle: Raffle) => ReactNode;
}): ReactNode {
  const result = useCachedDocument(raffleCollection, raffleId);
  return result.value ? children(result.value) : <RafflePlaceholder state={result} />;
}
