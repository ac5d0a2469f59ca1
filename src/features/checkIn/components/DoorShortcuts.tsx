import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Icon, IconTile } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { cacheDocument } from '@/hooks/useCachedDocument';
import { openScreen } from '@/lib/routes/navigation';
import { useMember } from '@/lib/session/sessionStore';
import { eventCollection, type ClubEvent } from '@domain/events/event';

import { useDoorEvents } from '../store/doorEvents';
import { SyncStatus } from './SyncStatus';

function openScanner(event: ClubEvent): void {
  cacheDocument(eventCollection, event.id, event);
  openScreen('DoorScanner', { eventId: event.id });
}

function ShortcutList(): ReactNode {
  const { t } = useTranslation();
  return useDoorEvents().map((event) => (
    <Touchable
      key={event.id}
      onPress={() => openScanner(event)}
      style={[cardStyles.frame, cardStyles.highlighted]}
    >
      <Row gap="md" style={styles.content}>
        <IconTile icon={ScanLine} tone="gold" size={40} />
        <Column gap="none" isFilling>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {t('checkIn.scanner.title', { title: event.title })}
          </AppText>
          <SyncStatus eventId={event.id} />
        </Column>
        <Icon icon={ChevronRight} />
      </Row>
    </Touchable>
  ));
}

/** Opens the scanner of today's event from the Events tab. */
export function DoorShortcuts(): ReactNode {
  return useMember().role === 'admin' && <ShortcutList />;
}

const styles = StyleSheet.create({ content: { padding: spacing.md } });
