import TicketIcon from 'lucide-react-native/icons/ticket';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column, layoutStyles } from '@/components/Layout';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { TabScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { spacing } from '@/constants/theme';
import { loadOlderTickets, useWallet } from '@/features/tickets';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { ScreenProps } from '@/lib/routes';
import { openTab } from '@/lib/routes/navigation';
import { PAGE_SIZE } from '@domain/collection';

import { HistoryRow } from '../components/HistoryRow';
import { TicketPager } from '../components/TicketPager';
import { useWalletSections } from '../core/walletSections';

export function WalletScreen({ params, renderSlot }: ScreenProps<'Wallet'>): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const wallet = useWallet();
  const { cards, history } = useWalletSections(wallet.items, now);
  const [historyLimit, setHistoryLimit] = useState(PAGE_SIZE);
  // The first frame is for the QR code.
  const visibleHistory = history.slice(0, useDeferredValue(historyLimit, 0));

  function showMoreHistory(): void {
    setHistoryLimit(historyLimit + PAGE_SIZE);
    if (wallet.hasMore && history.length < historyLimit + PAGE_SIZE) loadOlderTickets();
  }

  return (
    <TabScreen offlineDetail={t('wallet.offline')}>
      <ScrollView contentContainerStyle={styles.content}>
        {cards.length > 0 && <TicketPager cards={cards} now={now} params={params} renderSlot={renderSlot} />}
        <Column style={[layoutStyles.grow, styles.sections]}>
          {renderSlot('walletSections', {})}
          {wallet.status !== 'ready' && <LoadPlaceholder state={wallet} cardCount={1} coverHeight={340} />}
          {wallet.status === 'ready' && cards.length === 0 && (
            <EmptyState icon={TicketIcon} title={t('wallet.empty.title')} message={t('wallet.empty.message')}>
              <Button label={t('events.browse')} onPress={() => openTab('Events')} />
            </EmptyState>
          )}
          {visibleHistory.length > 0 && (
            <Section title={t('wallet.history')}>
              <RowGroup>
                {visibleHistory.map((item) => (
                  <HistoryRow key={item.ticket.id} item={item} now={now} />
                ))}
              </RowGroup>
            </Section>
          )}
          {(wallet.hasMore || history.length > historyLimit) && (
            <Button label={t('common.showMore')} variant="text" onPress={showMoreHistory} />
          )}
        </Column>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.lg },
  sections: { paddingHorizontal: spacing.lg },
});
