export { loadLedger } from './loadLedger';
export {
  countBookableSeats,
  findCapacityRefusal,
  findEventRefusal,
  findSaleRefusal,
  findUnpaidOrderRefusal,
  isMemberEligible,
  throwIfRefused,
} from './saleRules';
export type { SeatLedger } from './SeatLedger';
export { changeSeats, SEAT_FUNCTION_OPTIONS } from './seatQueue';
export { assertTicketUnused, createTicket, generateQrToken } from './tickets';
export { clearWaitlist, createWaitlistEntry, holdOfferedSeat, offerFreeSeats } from './waitlistOffers';
