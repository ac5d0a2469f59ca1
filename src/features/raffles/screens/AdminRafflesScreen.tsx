import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VipBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { QueryList } from '@/components/QueryList';
import { StackScreen } from '@/components/Screen';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import { buildAdminRafflesQuery } from '@domain/raffles/queries';
import { RAFFLE_STATUSES, type Raffle } from '@domain/raffles/raffle';

import { openRaffle } from '../core/openRaffle';
import { useRaffleText } from '../core/useRaffleText';

function AdminRaffleCard({ raffle }: { raffle: Raffle }): ReactNode {
  const { t } = useTranslation();
  const { scheduleTime } = useRaffleText(raffle);
  return (
    <RowGroup>
      <ListRow
        icon={Gift}
        title={raffle.title}
        titleAccessory={raffle.vipOnly && <VipBadge />}
        subtitle={`${t(`raffles.kinds.${raffle.kind}`)} · ${scheduleTime}`}
        onPress={() => openRaffle(raffle, 'AdminRaffle')}
      />
    </RowGroup>
  );
}

export function AdminRafflesScreen({ params }: ScreenProps<'AdminRaffles'>): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState(RAFFLE_STATUSES.find((value) => value === params?.status) ?? 'open');
  const result = useCachedQuery(buildAdminRafflesQuery(status), `adminRaffles/${status}`);
  const statusOptions = RAFFLE_STATUSES.map((value) => ({
    value,
    label: t(`raffles.admin.statuses.${value}`),
  }));
  return (
    <StackScreen
      title={t('raffles.title')}
      footer={
        <Button label={t('raffles.form.newTitle')} icon={Plus} onPress={() => openScreen('RaffleForm')} />
      }
    >
      <QueryList
        result={result}
        renderItem={(raffle) => <AdminRaffleCard raffle={raffle} />}
        header={<ChipGroup options={statusOptions} value={status} onChange={setStatus} />}
        emptyState={
          <EmptyState
            icon={Gift}
            title={t(`raffles.admin.empty.${status}.title`)}
            message={t(`raffles.admin.empty.${status}.message`)}
          />
        }
      />
    </StackScreen>
  );
}
