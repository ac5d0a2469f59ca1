import { getRaffleStatus, type Raffle } from './raffle';

export interface Entrant {
  isVip: boolean;
  /** Whether she is the member of a valid or checked-in ticket for the raffle's event. */
  hasTicket: boolean;
  /** Her entries in this raffle. */
  entryCount: number;
  hasWelcomeEntry: boolean;
}

type EligibilityViolation = 'vip_required' | 'raffle_ticket_required';
export type EntryViolation =
  EligibilityViolation | 'raffle_closed' | 'entry_limit_reached' | 'welcome_entry_used';

/** The conditions that apply at entry and again at the draw. */
export function findEligibilityViolation(
  raffle: Raffle,
  { isVip, hasTicket }: Pick<Entrant, 'isVip' | 'hasTicket'>,
): EligibilityViolation | null {
  if (raffle.vipOnly && !isVip) return 'vip_required';
  return raffle.kind === 'event' && !hasTicket ? 'raffle_ticket_required' : null;
}

export function findEntryViolation(raffle: Raffle, entrant: Entrant, now: Date): EntryViolation | null {
  if (getRaffleStatus(raffle, now) !== 'open') return 'raffle_closed';
  // Reported before the limit, because it also voids the entries that she already has.
  const eligibilityViolation = findEligibilityViolation(raffle, entrant);
  if (eligibilityViolation !== null) return eligibilityViolation;
  if (entrant.entryCount >= raffle.maxEntriesPerMember) return 'entry_limit_reached';
  // A member who was approved while no welcome raffle was open can still enter one herself.
  const isSecondWelcomeRaffle =
    raffle.kind === 'welcome' && entrant.entryCount === 0 && entrant.hasWelcomeEntry;
  return isSecondWelcomeRaffle ? 'welcome_entry_used' : null;
}
