import Crown from 'lucide-react-native/icons/crown';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VipBadge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { MutationButton } from '@/components/MutationButton';
import { Hint, Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import { raffleCollection } from '@domain/raffles/raffle';

import { EntryBadge } from '../components/EntryBadge';
import { RAFFLE_COVER_HEIGHT, RaffleCover } from '../components/RaffleCover';
import { RaffleFacts } from '../components/RaffleFacts';
import { RaffleNotFound } from '../components/RaffleLoader';
import { RaffleRules } from '../components/RaffleRules';
import { WinnerCard } from '../components/WinnerCard';
import { useEnterRaffle, type Participation } from '../core/useEnterRaffle';
import { useOwnEntry } from '../core/useOwnEntries';

function EntryFooter({ raffle, entry }: Participation): ReactNode {
  const { t } = useTranslation();
  const { mutation, violation } = useEnterRaffle({ raffle, entry });
  return (
    <>
      {violation !== null && <Hint icon={Info} message={t(`refusals.${violation}`)} />}
      <MutationButton
        label={t(entry && violation === null ? 'raffles.enterAgain' : 'raffles.enter')}
        mutation={mutation}
      />
    </>
  );
}

export function RaffleDetailScreen({ params: { raffleId } }: ScreenProps<'RaffleDetail'>): ReactNode {
  const { t } = useTranslation();
  const { role, email } = useMember();
  const raffleResult = useCachedDocument(raffleCollection, raffleId);
  const entryResult = useOwnEntry(raffleId);
  const raffle = raffleResult.value;
  const { entry } = entryResult;
  // Her entry still has the title and prize when she is offline or her VIP has lapsed.
  const summary = raffle ?? (entry && { ...entry, id: raffleId });
  if (summary === undefined) {
    const loadState = raffle === null ? entryResult : raffleResult;
    return (
      <StackScreen title={t('raffles.detail.title')}>
        <ScrollContent>
          <LoadPlaceholder state={loadState} cardCount={1} coverHeight={RAFFLE_COVER_HEIGHT} />
          {loadState.status === 'ready' && <RaffleNotFound />}
        </ScrollContent>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('raffles.detail.title')}
      headerActions={
        role === 'admin' && (
          <IconButton
            icon={ShieldCheck}
            label={t('raffles.admin.manage')}
            onPress={() => openScreen('AdminRaffle', { raffleId })}
          />
        )
      }
      footer={raffle && raffle.status !== 'drawn' && <EntryFooter raffle={raffle} entry={entry} />}
    >
      <ScrollContent>
        {entry?.result === 'won' ? (
          <>
            <WinnerCard entry={entry} />
            <Notice tone="accent" icon={Mail} message={t('raffles.winner.nextStep', { email })} />
          </>
        ) : (
          <RaffleCover raffle={summary}>
            {raffle?.vipOnly && <VipBadge />}
            {entry && <EntryBadge entry={entry} />}
          </RaffleCover>
        )}
        {entry?.result === 'lost' && <Notice tone="neutral" icon={Info} message={t('raffles.detail.lost')} />}
        {raffle === null && entry?.result === 'pending' && (
          <>
            <Notice tone="warning" icon={Crown} message={t('raffles.detail.vipLapsed')} />
            <Button label={t('vip.upgrade')} onPress={() => openScreen('VipUpgrade')} />
          </>
        )}
        {raffle && <RaffleFacts raffle={raffle} entry={entry} />}
        {raffle && <RaffleRules raffle={raffle} />}
      </ScrollContent>
    </StackScreen>
  );
}
