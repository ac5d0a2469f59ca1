import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/theme';
import { EventLoader } from '@/features/events';
import { useIsOffline } from '@/lib/connection';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';
import type { ClubEvent } from '@domain/events/event';

import { ArrivalProgress } from '../components/ArrivalProgress';
import { DoorScreen } from '../components/DoorScreen';
import { SyncStatus } from '../components/SyncStatus';
import { VerdictPanel } from '../components/VerdictPanel';
import { Viewfinder } from '../components/Viewfinder';
import { useGuestListSync } from '../core/useGuestListSync';
import { useTicketScanner } from '../core/useTicketScanner';
import { useUndoCheckIn } from '../core/useUndoCheckIn';
import type { Verdict } from '../services/checkInGuest';

function UndoButton({ checkIn, onUndo }: { checkIn: Verdict | null; onUndo: () => void }): ReactNode {
  const { t } = useTranslation();
  const undo = useUndoCheckIn(onUndo);
  if (!checkIn?.credential) return null;
  const { ticketId } = checkIn.credential;
  return (
    <Button
      label={t('checkIn.undo.action')}
      variant="text"
      onPress={() => undo.runMutation({ ...checkIn, ticketId })}
      style={styles.undoButton}
    />
  );
}

function DoorScanner({ event }: { event: ClubEvent }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { state, ...scanner } = useTicketScanner(event);
  useGuestListSync(event);

  return (
    <DoorScreen
      eventId={event.id}
      title={t('checkIn.scanner.title', { title: event.title })}
      headerActions={
        <IconButton
          icon={isTorchOn ? FlashlightOff : Flashlight}
          label={t(isTorchOn ? 'checkIn.scanner.torchOff' : 'checkIn.scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={
        <>
          <ArrivalProgress eventId={event.id}>
            <UndoButton checkIn={scanner.lastCheckIn} onUndo={scanner.clearLastCheckIn} />
          </ArrivalProgress>
          <SyncStatus eventId={event.id} hidesUnsyncedCount={isOffline} />
          {state.status === 'decided' && state.verdict.outcome === 'not_listed' && (
            <Button
              label={t('checkIn.scanner.admitUnlisted')}
              variant="danger"
              onPress={() => scanner.admitUnlisted(state.verdict)}
            />
          )}
          <Button
            label={t('checkIn.scanner.findGuest')}
            icon={Search}
            variant="secondary"
            onPress={() => openScreen('GuestList', { eventId: event.id })}
          />
        </>
      }
    >
      <Viewfinder isTorchOn={isTorchOn} onDetect={scanner.handleDetection}>
        <View role="status">
          <VerdictPanel state={state} timeZone={event.timeZone} onDismiss={scanner.dismissVerdict} />
        </View>
      </Viewfinder>
    </DoorScreen>
  );
}

export function DoorScannerScreen({ params }: ScreenProps<'DoorScanner'>): ReactNode {
  return <EventLoader eventId={params.eventId}>{(event) => <DoorScanner event={event} />}</EventLoader>;
}

const styles = StyleSheet.create({ undoButton: { marginRight: -spacing.md } });
