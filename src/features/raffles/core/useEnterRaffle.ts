import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useHeldTickets } from '@/features/tickets';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsVip } from '@/hooks/useIsVip';
import { useMutation, type Mutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { showToast } from '@/lib/overlays/toast';
import { useMember } from '@/lib/session/sessionStore';
import { enterRaffleContract } from '@domain/raffles/contracts';
import { findEntryViolation, type Entrant, type EntryViolation } from '@domain/raffles/eligibility';
import { buildWelcomeEntryQuery } from '@domain/raffles/queries';
import type { Raffle } from '@domain/raffles/raffle';
import type { RaffleEntry } from '@domain/raffles/raffleEntry';

export interface Participation {
  raffle: Raffle;
  /** The member's latest entry. */
  entry: RaffleEntry | undefined;
}

/** The Enter action. It is disabled while the server would refuse it with `violation`. */
export function useEnterRaffle({ raffle, entry }: Participation): {
  mutation: Mutation;
  violation: EntryViolation | null;
} {
  const { t } = useTranslation();
  const welcomeEntries = useCachedQuery(
    buildWelcomeEntryQuery(useMember().id),
    'welcomeEntry',
    raffle.kind === 'welcome',
  );
  const entrant: Entrant = {
    isVip: useIsVip(),
    hasTicket: useHeldTickets(raffle.eventId).length > 0,
    entryCount: entry?.entryNumber ?? 0,
    hasWelcomeEntry: welcomeEntries.items.length > 0,
  };
  const violation = findEntryViolation(raffle, entrant, useCurrentTime());
  const mutation = useMutation(async () => {
    await callFunction(enterRaffleContract, { raffleId: raffle.id, requestId: randomUUID() });
    showToast(t('raffles.entered'));
  });
  return { violation, mutation: { ...mutation, isDisabled: mutation.isDisabled || violation !== null } };
}
