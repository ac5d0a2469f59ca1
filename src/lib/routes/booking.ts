export type BookingRoutes = {
  Checkout: { eventId: string };
  /** `step: 'payment'` starts on the processor's page. */
  Order: { orderId: string; step?: 'payment' };
  TransferTicket: { ticketId: string };
};
