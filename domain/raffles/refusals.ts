import type { RefusalCodes } from '../callable';

export const rafflesRefusals = {
  raffle_event_required: 'invalid-argument',
  raffle_closes_in_past: 'invalid-argument',
  raffle_not_found: 'not-found',
  raffle_closed: 'failed-precondition',
  raffle_still_open: 'failed-precondition',
  raffle_drawn: 'failed-precondition',
  raffle_has_entries: 'failed-precondition',
  raffle_terms_locked: 'failed-precondition',
  raffle_ticket_required: 'failed-precondition',
  entry_limit_reached: 'failed-precondition',
  welcome_entry_used: 'failed-precondition',
} as const satisfies RefusalCodes;
