export const TICKET_TEXT_FIELDS = [
  'schedule',
  'position',
  'title',
  'qrText',
  'qrLabel',
  'holderLabel',
  'holderName',
  'referenceLabel',
  'reference',
] as const;

/** Everything that a card shows, already translated and formatted. */
export type TicketText = Record<(typeof TICKET_TEXT_FIELDS)[number], string>;
