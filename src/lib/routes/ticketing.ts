import type { OrderFilter } from '@domain/ticketing/queries';

export type TicketingRoutes = {
  EventOrders: { eventId: string; filter?: OrderFilter };
  MessageHolders: { eventId: string };
};
