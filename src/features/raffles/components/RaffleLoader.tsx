import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DocumentLoader } from '@/components/DocumentLoader';
import { EmptyState } from '@/components/EmptyState';
import { openTab } from '@/lib/routes/navigation';
import { raffleCollection, type Raffle } from '@domain/raffles/raffle';

import { RAFFLE_COVER_HEIGHT } from './RaffleCover';

export function RaffleNotFound(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Gift} title={t('raffles.notFound.title')} message={t('raffles.notFound.message')}>
      <Button
        label={t('raffles.browse')}
        variant="secondary"
        onPress={() => openTab('Community', { segment: 'raffles' })}
      />
    </EmptyState>
  );
}

export function RaffleLoader({
  raffleId,
  children,
}: {
  raffleId: string;
  children: (raffle: Raffle) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <DocumentLoader
      collection={raffleCollection}
      documentId={raffleId}
      title={t('raffles.detail.title')}
      notFoundState={<RaffleNotFound />}
      cardCount={1}
      coverHeight={RAFFLE_COVER_HEIGHT}
    >
      {children}
    </DocumentLoader>
  );
}
