import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { layoutStyles, Row } from '@/components/Layout';
import { colors, radii } from '@/constants/theme';
import type { WalletItem } from '@/features/tickets';
import type { TabParams } from '@/lib/routes';
import type { RenderSlot } from '@/lib/routes/slots';
import { Pager } from '@/platform/Pager';

import { useRaisedBrightness } from '../core/useRaisedBrightness';
import { TicketActions } from './TicketActions';
import { TicketCard } from './TicketCard';

const MAX_DOT_COUNT = 10;

interface TicketPagerProps {
  cards: WalletItem[];
  now: Date;
  /** Each new object moves the pager to its event's first ticket. */
  params: TabParams['Wallet'];
  renderSlot: RenderSlot;
}

export function TicketPager({ cards, now, params, renderSlot }: TicketPagerProps): ReactNode {
  const { t } = useTranslation();
  // Selection by id keeps a card in view when another one arrives or leaves.
  const [selection, setSelection] = useState<{ ticketId?: string; params?: TabParams['Wallet'] }>({});
  const selectedId = selection.params === params ? selection.ticketId : undefined;
  const selectedCard =
    cards.find(({ ticket }) => ticket.id === selectedId) ??
    cards.find(({ event }) => event.id === params?.eventId) ??
    cards[0];
  const pageIndex = selectedCard ? cards.indexOf(selectedCard) : 0;
  const selectPage = (index: number): void => setSelection({ ticketId: cards[index]?.ticket.id, params });
  // The first frame draws only the card in view.
  const drawDistance = useDeferredValue(1, 0);
  const positionText = t('wallet.position', { position: pageIndex + 1, total: cards.length });
  useRaisedBrightness(true);

  return (
    <View>
      <Pager
        pageIndex={pageIndex}
        onPageChange={selectPage}
        pages={cards.map((item, index) => (
          <View key={item.ticket.id}>
            {Math.abs(index - pageIndex) <= drawDistance && (
              <TicketCard item={item} now={now} showsQrCode={item.ticket.status === 'valid'} />
            )}
          </View>
        ))}
      />
      <Row style={[layoutStyles.centered, styles.indicator]}>
        {cards.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={t('wallet.previous')}
              isDisabled={pageIndex === 0}
              onPress={() => selectPage(pageIndex - 1)}
            />
            <Row accessible role="img" aria-label={positionText}>
              {cards.length > MAX_DOT_COUNT ? (
                <AppText variant="caption" color="textMuted">
                  {positionText}
                </AppText>
              ) : (
                cards.map(({ ticket }, index) => (
                  <View key={ticket.id} style={[styles.dot, index === pageIndex && styles.selectedDot]} />
                ))
              )}
            </Row>
            <IconButton
              icon={ChevronRight}
              label={t('wallet.next')}
              isDisabled={pageIndex === cards.length - 1}
              onPress={() => selectPage(pageIndex + 1)}
            />
          </>
        )}
      </Row>
      {selectedCard && (
        <TicketActions key={selectedCard.ticket.id} item={selectedCard} renderSlot={renderSlot} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { minHeight: 16 },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.accentBorder },
  selectedDot: { width: 16, backgroundColor: colors.accentSelected },
});
