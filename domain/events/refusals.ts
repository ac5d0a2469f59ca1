import type { RefusalCodes } from '../callable';

export const eventsRefusals = {
  end_before_start: 'invalid-argument',
  event_too_long: 'invalid-argument',
  event_in_past: 'invalid-argument',
  invalid_price: 'invalid-argument',
  price_too_high: 'invalid-argument',
  invalid_coordinates: 'invalid-argument',
  short_map_link: 'invalid-argument',
  event_not_found: 'not-found',
  event_cancelled: 'failed-precondition',
  event_not_deletable: 'failed-precondition',
  event_ended: 'failed-precondition',
  capacity_below_sales: 'failed-precondition',
  pricing_locked: 'failed-precondition',
  publication_locked: 'failed-precondition',
} as const satisfies RefusalCodes;
