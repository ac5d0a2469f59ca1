import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { CoverArt } from '@/components/CoverArt';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { cacheDocument } from '@/hooks/useCachedDocument';
import { useFormatters } from '@/hooks/useFormatters';
import { openScreen } from '@/lib/routes/navigation';
import { eventCollection, type ClubEvent } from '@domain/events/event';

import { useEventText } from '../core/useEventText';
import { EventBadges } from './EventBadges';

export const EVENT_COVER_HEIGHT = 118;

export const EventCard = memo(function EventCard({ event, now }: { event: ClubEvent; now: Date }): ReactNode {
  const { formatDate, formatUpperCase } = useFormatters();
  const { startTime, price } = useEventText(event);
  const { startsAt, timeZone } = event;

  function openEvent(): void {
    cacheDocument(eventCollection, event.id, event);
    openScreen('EventDetail', { eventId: event.id });
  }

  return (
    <Touchable onPress={openEvent} style={cardStyles.frame}>
      <CoverArt seed={event.id} imageUrl={event.coverUrl} style={styles.cover}>
        <View style={styles.dateTile}>
          <AppText variant="smallStrong" color="accent">
            {formatUpperCase(formatDate(startsAt, 'month', timeZone))}
          </AppText>
          <AppText variant="figure">{formatDate(startsAt, 'day', timeZone)}</AppText>
        </View>
        <EventBadges event={event} now={now} />
      </CoverArt>
      <Row gap="md" style={styles.caption}>
        <Column gap="none" isFilling>
          <AppText variant="heading" numberOfLines={2}>
            {event.title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {`${formatDate(startsAt, 'weekday', timeZone)} ${startTime} · ${event.venueName}`}
          </AppText>
        </Column>
        <AppText variant="bodyStrong" color="accent">
          {price}
        </AppText>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cover: {
    minHeight: EVENT_COVER_HEIGHT,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  dateTile: {
    minWidth: 48,
    alignSelf: 'flex-start',
    alignItems: 'center',
    padding: spacing.xs,
    paddingTop: 6,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
  caption: { paddingHorizontal: spacing.md + 2, paddingVertical: spacing.md },
});
