import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { VipBadge } from '@/components/Badge';
import { BackButton } from '@/components/Bar';
import { RowGroup } from '@/components/Card';
import { CoverArt } from '@/components/CoverArt';
import { IconButton } from '@/components/IconButton';
import { Column, layoutStyles, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Section } from '@/components/Section';
import { sizes, spacing } from '@/constants/theme';
import { CalendarButton } from '@/features/calendar';
import { DirectionsButton } from '@/features/directions';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import type { RenderSlot } from '@/lib/routes/slots';
import { useMember } from '@/lib/session/sessionStore';
import { KeyboardScrollView } from '@/platform/keyboard';
import { hasEventEnded, type ClubEvent } from '@domain/events/event';

import { EventLoader } from '../components/EventLoader';
import { useEventText } from '../core/useEventText';

/** In display type, a longer title would cover the artwork on a small phone. */
const MAX_DISPLAY_TITLE_LENGTH = 48;

function EventDetail({ event, renderSlot }: { event: ClubEvent; renderSlot: RenderSlot }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timeRange } = useEventText(event);
  const { top } = useSafeAreaInsets();
  const isUpcoming = !hasEventEnded(event, useCurrentTime()) && event.status !== 'cancelled';
  const canEdit = useMember().role === 'admin' && event.status !== 'cancelled';

  return (
    <View style={layoutStyles.fill}>
      <Row style={[styles.toolbar, { top: top + spacing.md }]}>
        <BackButton />
        <Row>
          {canEdit && (
            <IconButton
              icon={Pencil}
              label={t('events.form.editTitle')}
              hasBackground
              onPress={() => openScreen('EventForm', { eventId: event.id })}
            />
          )}
          {renderSlot('eventHeaderActions', { event })}
        </Row>
      </Row>
      <KeyboardScrollView>
        <CoverArt
          seed={event.id}
          imageUrl={event.coverUrl}
          fade="background"
          style={[styles.hero, { minHeight: 240 + top, paddingTop: top + sizes.bar + spacing.lg }]}
        >
          {event.vipOnly && (
            <Row>
              <VipBadge />
            </Row>
          )}
          <AppText
            role="heading"
            variant={event.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
          >
            {event.title}
          </AppText>
        </CoverArt>
        <Column style={styles.content}>
          {event.status === 'cancelled' && <Notice message={t('events.detail.cancelled')} />}
          <RowGroup>
            <ListRow
              icon={CalendarDays}
              title={formatDate(event.startsAt, 'longDate', event.timeZone)}
              subtitle={timeRange}
            />
            <ListRow icon={MapPin} title={event.venueName} subtitle={event.address} />
          </RowGroup>
          <Row isWrapping>
            {isUpcoming && <CalendarButton event={event} style={layoutStyles.grow} />}
            <DirectionsButton venue={event} style={layoutStyles.grow} />
          </Row>
          {event.description !== '' && (
            <Section title={t('events.detail.about')}>
              <AppText color="textSecondary" selectable>
                {event.description}
              </AppText>
            </Section>
          )}
          {renderSlot('eventSections', { event })}
        </Column>
      </KeyboardScrollView>
      <OfflineBanner />
      {renderSlot('eventFooter', { event })}
    </View>
  );
}

export function EventDetailScreen({ params, renderSlot }: ScreenProps<'EventDetail'>): ReactNode {
  return (
    <EventLoader eventId={params.eventId}>
      {(event) => <EventDetail event={event} renderSlot={renderSlot} />}
    </EventLoader>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  hero: { justifyContent: 'flex-end', gap: spacing.sm, paddingHorizontal: spacing.lg },
  content: { padding: spacing.lg, paddingTop: spacing.md },
});
