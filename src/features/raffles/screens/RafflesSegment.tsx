import Gift from 'lucide-react-native/icons/gift';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { QueryList } from '@/components/QueryList';
import { Section } from '@/components/Section';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsVip } from '@/hooks/useIsVip';
import { buildOpenRafflesQuery } from '@domain/raffles/queries';
import { getRaffleStatus } from '@domain/raffles/raffle';

import { EntryCard } from '../components/EntryCard';
import { RaffleCard } from '../components/RaffleCard';
import { useOwnEntries } from '../core/useOwnEntries';

const FILTERS = ['open', 'entries'] as const;

export function RafflesSegment({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('open');
  const now = useCurrentTime();
  const isVip = useIsVip();
  const rafflesResult = useCachedQuery(buildOpenRafflesQuery(isVip), 'openRaffles');
  const entriesResult = useOwnEntries();

  const listHeader = (
    <>
      {header}
      <ChipGroup
        options={FILTERS.map((value) => ({ value, label: t(`raffles.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  if (filter === 'entries') {
    return (
      <QueryList
        key={filter}
        header={listHeader}
        result={entriesResult}
        renderItem={(entry) => <EntryCard entry={entry} />}
        emptyState={
          <EmptyState
            icon={Ticket}
            title={t('raffles.noEntries.title')}
            message={t('raffles.noEntries.message')}
          >
            <Button label={t('raffles.browse')} variant="secondary" onPress={() => setFilter('open')} />
          </EmptyState>
        }
      />
    );
  }

  // A cached page can hold raffles that have closed, or that her tier no longer covers.
  const raffles = rafflesResult.items.filter(
    (raffle) => getRaffleStatus(raffle, now) === 'open' && (isVip || !raffle.vipOnly),
  );
  return (
    <QueryList
      key={filter}
      header={listHeader}
      result={{ ...rafflesResult, items: raffles }}
      renderItem={(raffle) => {
        const entry = entriesResult.items.find(({ raffleId }) => raffleId === raffle.id);
        // The key stops a recycled row from inheriting another raffle's pending request.
        const card = <RaffleCard key={raffle.id} raffle={raffle} entry={entry} />;
        const startsGroup = raffles.find(({ kind }) => kind === raffle.kind) === raffle;
        return startsGroup ? <Section title={t(`raffles.kinds.${raffle.kind}`)}>{card}</Section> : card;
      }}
      emptyState={
        <EmptyState icon={Gift} title={t('raffles.empty.title')} message={t('raffles.empty.message')} />
      }
    />
  );
}
