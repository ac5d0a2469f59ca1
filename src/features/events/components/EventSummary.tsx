import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { CoverArt } from '@/components/CoverArt';
import { spacing } from '@/constants/theme';
import type { ClubEvent } from '@domain/events/event';

import { useEventText } from '../core/useEventText';

export function EventSummary({ event }: { event: ClubEvent }): ReactNode {
  const { startDateTime } = useEventText(event);
  return (
    <CoverArt seed={event.id} imageUrl={event.coverUrl} fade="scrim" style={[cardStyles.frame, styles.cover]}>
      <AppText variant="heading" numberOfLines={2}>
        {event.title}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
      >{`${startDateTime} · ${event.venueName}`}</AppText>
    </CoverArt>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 132, justifyContent: 'flex-end', padding: spacing.md + 2 },
});
