import CircleCheck from 'lucide-react-native/icons/circle-check';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useWallet, type WalletItem } from '@/features/tickets';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';

import { TicketCard } from '../components/TicketCard';
import { getTicketOutcome } from '../core/ticketOutcome';
import { useRaisedBrightness } from '../core/useRaisedBrightness';
import { isUsable } from '../core/walletSections';

function TicketDetail({ item }: { item: WalletItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useCurrentTime();
  const { ticket, event } = item;
  const outcome = getTicketOutcome(item, now);
  // An unused ticket always shows its code, because the device's clock may be wrong about the event's end.
  // The door may ask for a used code again at re-entry.
  const showsQrCode = outcome === 'unused' || outcome === 'checkedIn';
  useRaisedBrightness(showsQrCode);
  return (
    <>
      {showsQrCode && ticket.checkedInAt && (
        <Notice
          tone="success"
          icon={CircleCheck}
          message={t('wallet.checkedInAt', { time: formatDate(ticket.checkedInAt, 'time', event.timeZone) })}
        />
      )}
      {outcome === 'unused' && !isUsable(item, now) && (
        <Notice tone="neutral" message={t('refusals.event_ended')} />
      )}
      {ticket.status === 'refunded' && <Notice tone="neutral" message={t('wallet.refundNotice')} />}
      <View style={styles.card}>
        <TicketCard item={item} now={now} showsQrCode={showsQrCode} />
      </View>
      <Button
        label={t('wallet.viewEvent')}
        variant="secondary"
        onPress={() => openScreen('EventDetail', { eventId: event.id })}
      />
    </>
  );
}

export function TicketDetailScreen({ params }: ScreenProps<'TicketDetail'>): ReactNode {
  const { t } = useTranslation();
  const wallet = useWallet();
  const item = wallet.items.find(({ ticket }) => ticket.id === params.ticketId);
  return (
    <StackScreen title={t('wallet.ticket')} offlineDetail={t('wallet.offline')}>
      <ScrollContent>
        <LoadPlaceholder state={wallet} cardCount={1} coverHeight={340} />
        {item && <TicketDetail item={item} />}
        {wallet.status === 'ready' && !item && (
          <EmptyState
            icon={TicketX}
            title={t('wallet.notFound.title')}
            message={t('wallet.notFound.message')}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: -spacing.xl } });
