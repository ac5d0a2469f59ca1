import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge, VipBadge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { layoutStyles, Row } from '@/components/Layout';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { useCallableQuery } from '@/hooks/useCallableQuery';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import { countRaffleEntriesContract } from '@domain/raffles/contracts';
import { getRaffleStatus, type Raffle } from '@domain/raffles/raffle';

import { DeleteRaffleButton } from '../components/DeleteRaffleButton';
import { DrawFooter } from '../components/DrawFooter';
import { DrawResult } from '../components/DrawResult';
import { RaffleCover } from '../components/RaffleCover';
import { RaffleFacts } from '../components/RaffleFacts';
import { RaffleLoader } from '../components/RaffleLoader';
import { RaffleRules } from '../components/RaffleRules';

const STATUS_TONES = { open: 'success', closed: 'warning', drawn: 'neutral' } as const;

/** The entry counts, and the delete action while they are zero. */
function EntrySummary({ raffle }: { raffle: Raffle }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const result = useCallableQuery(
    countRaffleEntriesContract,
    { raffleId: raffle.id },
    useCurrentTime().toISOString(),
  );
  const counts = result.value;
  if (counts === undefined) return <LoadPlaceholder state={result} cardCount={1} />;
  return (
    <>
      <Row>
        {(['entryCount', 'memberCount'] as const).map((countName) => (
          <Card key={countName} style={layoutStyles.fill}>
            <View accessible>
              <AppText variant="figure">{formatNumber(counts[countName])}</AppText>
              <AppText variant="caption" color="textMuted">
                {t(`raffles.admin.${countName}`)}
              </AppText>
            </View>
          </Card>
        ))}
      </Row>
      {counts.entryCount === 0 && <DeleteRaffleButton raffle={raffle} />}
    </>
  );
}

function AdminRaffle({ raffle }: { raffle: Raffle }): ReactNode {
  const { t } = useTranslation();
  const status = getRaffleStatus(raffle, useCurrentTime());
  const { id: raffleId, draw } = raffle;
  return (
    <StackScreen
      title={t('raffles.admin.manage')}
      subtitle={t(`raffles.kinds.${raffle.kind}`)}
      headerActions={
        draw === null && (
          <IconButton
            icon={Pencil}
            label={t('raffles.form.editTitle')}
            onPress={() => openScreen('RaffleForm', { raffleId })}
          />
        )
      }
      footer={draw === null && <DrawFooter raffle={raffle} isOpen={status === 'open'} />}
    >
      <ScrollContent>
        <RaffleCover raffle={raffle}>
          {raffle.vipOnly && <VipBadge />}
          <Badge label={t(`raffles.admin.statuses.${status}`)} tone={STATUS_TONES[status]} />
        </RaffleCover>
        {draw === null ? <EntrySummary raffle={raffle} /> : <DrawResult raffleId={raffleId} draw={draw} />}
        <RaffleFacts raffle={raffle} />
        <RaffleRules raffle={raffle} />
      </ScrollContent>
    </StackScreen>
  );
}

export function AdminRaffleScreen({ params }: ScreenProps<'AdminRaffle'>): ReactNode {
  return (
    <RaffleLoader raffleId={params.raffleId}>{(raffle) => <AdminRaffle raffle={raffle} />}</RaffleLoader>
  );
}
