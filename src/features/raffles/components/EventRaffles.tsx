import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsVip } from '@/hooks/useIsVip';
import type { SlotProps } from '@/lib/routes/slots';
import { buildEventRafflesQuery } from '@domain/raffles/queries';
import { getRaffleStatus, type Raffle } from '@domain/raffles/raffle';

import { openRaffle } from '../core/openRaffle';
import { useOwnEntry } from '../core/useOwnEntries';

function EventRaffleRow({ raffle }: { raffle: Raffle }): ReactNode {
  const { t } = useTranslation();
  const { entry } = useOwnEntry(raffle.id);
  const status = getRaffleStatus(raffle, useCurrentTime());
  const statusText = t(status === 'open' ? 'raffles.forTicketHolders' : `raffles.schedule.${status}`);
  return (
    <ListRow
      icon={Gift}
      title={t('raffles.linkedTitle', { title: raffle.title })}
      subtitle={entry ? t(`raffles.results.${entry.result}`) : statusText}
      onPress={() => openRaffle(raffle)}
    />
  );
}

export function EventRaffles({ event }: SlotProps['eventSections']): ReactNode {
  const isVip = useIsVip();
  const { items } = useCachedQuery(buildEventRafflesQuery(event.id, isVip), `eventRaffles/${event.id}`);
  return (
    <RowGroup>
      {items.map(
        (raffle) => (isVip || !raffle.vipOnly) && <EventRaffleRow key={raffle.id} raffle={raffle} />,
      )}
    </RowGroup>
  );
}
