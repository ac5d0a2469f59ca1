import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

import { describeError, RefusalError } from '@/lib/errors';
import { logError, runInBackground } from '@/lib/logging';
import type { TicketCredential } from '@domain/checkIn/scanOutcome';
import type { ClubEvent } from '@domain/events/event';
import { parseQrText } from '@domain/tickets/qrText';
import { SECOND_MS } from '@domain/time/durations';

import { checkInGuest, type CheckInOptions, type Verdict } from '../services/checkInGuest';
import { getOutcomeTone } from './outcomeStyles';

/** A code that was out of view for this long starts a new scan. */
const RESCAN_DELAY_MS = 2 * SECOND_MS;
/** A "Checked in" that stayed on screen could be taken for the verdict on the next guest. */
const SUCCESS_DISPLAY_MS = 5 * SECOND_MS;

const HAPTIC_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export type ScannerState =
  | { status: 'idle' | 'checking' }
  | { status: 'decided'; verdict: Verdict }
  | { status: 'failed'; errorMessage: string };

interface TicketScanner {
  state: ScannerState;
  /** The most recent admission, which stays available for undo after its verdict has gone. */
  lastCheckIn: Verdict | null;
  handleDetection: (qrText: string) => void;
  admitUnlisted: (verdict: Verdict) => void;
  /** Also lets a code that is still in view start a new scan. */
  dismissVerdict: () => void;
  clearLastCheckIn: () => void;
}

export function useTicketScanner(event: ClubEvent): TicketScanner {
  const [state, setState] = useState<ScannerState>({ status: 'idle' });
  const [lastCheckIn, setLastCheckIn] = useState<Verdict | null>(null);
  /** When each scanned code was last in view. */
  const detectionTimesRef = useRef(new Map<string, number>());
  const isCheckingRef = useRef(false);

  useEffect(() => {
    if (state.status !== 'decided' || state.verdict.outcome !== 'checked_in') return undefined;
    const decidedAtMs = performance.now();
    const timer = setInterval(() => {
      const lastActivityMs = Math.max(decidedAtMs, ...detectionTimesRef.current.values());
      if (performance.now() - lastActivityMs >= SUCCESS_DISPLAY_MS) setState({ status: 'idle' });
    }, SECOND_MS);
    return () => clearInterval(timer);
  }, [state]);

  async function decideScan(
    credential: TicketCredential | null,
    options?: CheckInOptions,
  ): Promise<ScannerState> {
    try {
      const verdict = await checkInGuest(event, credential, options);
      if (verdict.outcome === 'checked_in') setLastCheckIn(verdict);
      return { status: 'decided', verdict };
    } catch (error) {
      if (!(error instanceof RefusalError)) logError('Checking a ticket in', error);
      return { status: 'failed', errorMessage: describeError(error) };
    }
  }

  function startScan(credential: TicketCredential | null, options?: CheckInOptions): void {
    if (isCheckingRef.current) return;
    isCheckingRef.current = true;
    setState({ status: 'checking' });
    const feedback = decideScan(credential, options).then((result) => {
      isCheckingRef.current = false;
      setState(result);
      const tone = result.status === 'decided' ? getOutcomeTone(result.verdict.outcome) : 'error';
      return notificationAsync(HAPTIC_TYPES[tone]);
    });
    runInBackground('Playing the haptic feedback', feedback);
  }

  function handleDetection(qrText: string): void {
    const detectionTimes = detectionTimesRef.current;
    const nowMs = performance.now();
    for (const [text, detectedAtMs] of detectionTimes) {
      if (nowMs - detectedAtMs >= RESCAN_DELAY_MS) detectionTimes.delete(text);
    }
    const isNewCode = !detectionTimes.has(qrText);
    // The code stays unrecorded, so that its next detection starts the scan.
    if (isNewCode && isCheckingRef.current) return;
    detectionTimes.set(qrText, nowMs);
    if (isNewCode) startScan(parseQrText(qrText));
  }

  return {
    state,
    lastCheckIn,
    handleDetection,
    admitUnlisted: ({ credential }) => startScan(credential, { admitsUnlisted: true }),
    dismissVerdict() {
      detectionTimesRef.current.clear();
      setState({ status: 'idle' });
    },
    clearLastCheckIn() {
      setLastCheckIn(null);
      setState({ status: 'idle' });
    },
  };
}
