import { BookingFooter } from '@/features/booking/components/BookingFooter';
import { PendingBookings } from '@/features/booking/components/PendingBookings';
import { TicketRows } from '@/features/booking/components/TicketRows';
import { CheckoutScreen } from '@/features/booking/screens/CheckoutScreen';
import { OrderScreen } from '@/features/booking/screens/OrderScreen';
import { TransferTicketScreen } from '@/features/booking/screens/TransferTicketScreen';

import { ACTIVE_MEMBERS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const bookingModule: NavigationModule = {
  screens: {
    Checkout: {
      path: 'events/:eventId/checkout',
      audiences: ACTIVE_MEMBERS,
      getComponent: () => CheckoutScreen,
    },
    Order: { path: 'orders/:orderId', audiences: ACTIVE_MEMBERS, getComponent: () => OrderScreen },
    TransferTicket: {
      path: 'wallet/:ticketId/transfer',
      audiences: ACTIVE_MEMBERS,
      getComponent: () => TransferTicketScreen,
    },
  },
  slots: {
    eventFooter: [() => BookingFooter],
    walletSections: [() => PendingBookings],
    ticketRows: [() => TicketRows],
  },
};
