import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useMutation } from '@/hooks/useMutation';
import { showToast } from '@/lib/overlays/toast';
import type { Guest } from '@domain/checkIn/guest';
import { decideAdmission } from '@domain/checkIn/scanOutcome';
import type { ClubEvent } from '@domain/events/event';
import { formatTicketReference } from '@domain/tickets/ticket';

import { formatGuestName, formatHostNote, joinDetails } from '../core/guestText';
import { useOutcomeFormatter } from '../core/useOutcomeFormatter';
import { useUndoCheckIn } from '../core/useUndoCheckIn';
import { checkInGuest } from '../services/checkInGuest';
import { GuestAvatar } from './GuestAvatar';

export function GuestListRow({ event, guest }: { event: ClubEvent; guest: Guest }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatOutcome = useOutcomeFormatter(event.timeZone);
  const name = formatGuestName(t, guest.holderName, guest.hostName);
  const reference = formatTicketReference(guest.reference);
  const undo = useUndoCheckIn();
  const checkIn = useMutation(
    async () => {
      const verdict = await checkInGuest(event, { ticketId: guest.id, qrToken: null });
      showToast(
        joinDetails(name, formatOutcome(verdict)),
        verdict.outcome === 'checked_in' ? 'success' : 'error',
      );
    },
    { allowsOffline: true },
  );

  function renderAction(): ReactNode {
    const outcome = decideAdmission(guest, event.status);
    if (outcome === 'checked_in') {
      return (
        <Button
          label={t('checkIn.guests.checkIn')}
          aria-label={t('checkIn.guests.checkInLabel', { name, reference })}
          variant="secondary"
          isCompact
          isDisabled={checkIn.isPending}
          onPress={checkIn.runMutation}
        />
      );
    }
    if (outcome !== 'already_checked_in')
      return <Badge label={t(`checkIn.guests.badges.${outcome}`)} tone="error" />;
    const time = guest.checkedInAt === null ? '' : formatDate(guest.checkedInAt, 'time', event.timeZone);
    return (
      <Touchable
        aria-label={t('checkIn.guests.undoLabel', { name, reference, time })}
        onPress={() =>
          undo.runMutation({ eventId: event.id, ticketId: guest.id, scanId: guest.checkInScanId, guest })
        }
        style={styles.undoTarget}
      >
        <Badge label={time} tone="success" icon={Undo2} />
      </Touchable>
    );
  }

  return (
    <ListRow
      testID="guest-row"
      leading={<GuestAvatar guest={guest} />}
      title={name}
      subtitle={joinDetails(
        reference,
        formatHostNote(t, guest.holderName, guest.hostName) ?? guest.maskedEmail,
      )}
      trailing={renderAction()}
    />
  );
}

const styles = StyleSheet.create({ undoTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' } });
