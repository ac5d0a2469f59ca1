export type WalletRoutes = {
  TicketDetail: { ticketId: string };
};
