import Crown from 'lucide-react-native/icons/crown';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { CoverArt } from '@/components/CoverArt';
import { IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { MutationButton } from '@/components/MutationButton';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import { eventCollection } from '@domain/events/event';

import { openRaffle } from '../core/openRaffle';
import { useEnterRaffle, type Participation } from '../core/useEnterRaffle';
import { useRaffleText } from '../core/useRaffleText';
import { EntryBadge } from './EntryBadge';

function TicketRequirement({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const event = useCachedDocument(eventCollection, eventId).value;
  return event ? t('raffles.withTicket', { event: event.title }) : t('raffles.forTicketHolders');
}

export function RaffleCard({ raffle, entry }: Participation): ReactNode {
  const { t } = useTranslation();
  const { remainingTime } = useRaffleText(raffle);
  const { mutation, violation } = useEnterRaffle({ raffle, entry });
  const isWelcome = raffle.kind === 'welcome';

  const content = (
    <>
      <Touchable
        onPress={() => openRaffle(raffle)}
        style={[styles.summary, isWelcome && styles.coverSummary]}
      >
        {!isWelcome && <IconTile icon={raffle.vipOnly ? Crown : Gift} size={44} />}
        <Column gap="none" isFilling>
          {entry && isWelcome && (
            <Row style={styles.badge}>
              <EntryBadge entry={entry} />
            </Row>
          )}
          <AppText
            variant={isWelcome ? 'title' : 'heading'}
            numberOfLines={3}
            style={!isWelcome && styles.title}
          >
            {raffle.title}
          </AppText>
          <AppText variant="caption" color={isWelcome ? 'textSecondary' : 'textMuted'}>
            {raffle.vipOnly && `${t('common.vip')} · `}
            {raffle.eventId === null ? (
              `${remainingTime} · ${t('raffles.entryLimit', { count: raffle.maxEntriesPerMember })}`
            ) : (
              <TicketRequirement eventId={raffle.eventId} />
            )}
          </AppText>
          {entry && !isWelcome && (
            <AppText variant="captionStrong" color="success">
              {t('raffles.results.pending')}
            </AppText>
          )}
        </Column>
      </Touchable>
      {(!isWelcome || violation === null) && (
        <MutationButton
          label={t('raffles.enter')}
          aria-label={t('raffles.enterNamed', { title: raffle.title })}
          isCompact
          mutation={mutation}
          style={styles.button}
        />
      )}
    </>
  );
  return isWelcome ? (
    <CoverArt seed={raffle.id} fade="scrim" style={[cardStyles.frame, cardStyles.highlighted, styles.cover]}>
      {content}
    </CoverArt>
  ) : (
    <View style={[cardStyles.frame, styles.card]}>{content}</View>
  );
}

const CARD_PADDING = spacing.md + 2;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  cover: { flexDirection: 'row', alignItems: 'flex-end' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: CARD_PADDING },
  coverSummary: { minHeight: 168, alignItems: 'flex-end' },
  badge: { marginBottom: spacing.xs },
  title: { fontSize: 17, lineHeight: 22 },
  button: { margin: CARD_PADDING, marginLeft: 0 },
});
