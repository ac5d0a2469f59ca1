import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { layoutStyles, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/constants/theme';
import { CalendarButton } from '@/features/calendar';
import { DirectionsButton } from '@/features/directions';
import type { WalletItem } from '@/features/tickets';
import { openScreen } from '@/lib/routes/navigation';
import type { RenderSlot } from '@/lib/routes/slots';

export function TicketActions({
  item: { ticket, event },
  renderSlot,
}: {
  item: WalletItem;
  renderSlot: RenderSlot;
}): ReactNode {
  const { t } = useTranslation();
  const [isManaging, setIsManaging] = useState(false);
  return (
    <Row style={styles.actions}>
      <DirectionsButton venue={event} style={layoutStyles.fill} />
      <Button
        label={t('wallet.manage')}
        icon={Ellipsis}
        variant="secondary"
        style={layoutStyles.fill}
        onPress={() => setIsManaging(true)}
      />
      {isManaging && (
        <Sheet title={event.title} onClose={() => setIsManaging(false)}>
          <RowGroup>
            <ListRow
              icon={CalendarDays}
              title={t('wallet.viewEvent')}
              subtitle={event.venueName}
              onPress={() => openScreen('EventDetail', { eventId: event.id })}
            />
            {renderSlot('ticketRows', { ticket })}
          </RowGroup>
          <CalendarButton event={event} />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { marginHorizontal: spacing.xl } });
