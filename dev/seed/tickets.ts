import { eventCollection } from '@domain/events/event';
import { getHolderCollection, ticketCollection } from '@domain/tickets/ticket';
import { getReference } from '@server/lib/firestore';

import { TEST_LOGINS } from '../testLogins';
import { SAMPLE_EVENTS } from './events';
import { buildTicket } from './factories';
import { SAMPLE_MEMBERS } from './members';
import { writeDocuments, type Seeder } from './seeder';

const { standard, vip } = TEST_LOGINS;

const SAMPLE_ATTENDANCE = [
  { event: SAMPLE_EVENTS.gala, holders: [standard, vip, ...SAMPLE_MEMBERS] },
  { event: SAMPLE_EVENTS.breakfast, holders: [standard, ...SAMPLE_MEMBERS.slice(20)] },
  { event: SAMPLE_EVENTS.ceramics, holders: SAMPLE_MEMBERS.slice(0, 11) },
  { event: SAMPLE_EVENTS.privateView, holders: [vip] },
  { event: SAMPLE_EVENTS.yoga, holders: [vip, ...SAMPLE_MEMBERS.slice(8, 17)] },
  { event: SAMPLE_EVENTS.bookClub, holders: [standard, ...SAMPLE_MEMBERS.slice(0, 20)] },
];

export const seedTickets: Seeder = async ({ firestore }) => {
  for (const { event, holders } of SAMPLE_ATTENDANCE) {
    const kind = 'priceMinor' in event ? 'paid' : 'rsvp';
    const tickets = holders.map(({ id, firstName }) =>
      buildTicket({ eventId: event.id, memberId: id, holderName: firstName, kind }),
    );
    await writeDocuments(firestore, ticketCollection, tickets);
    await writeDocuments(
      firestore,
      getHolderCollection(event.id),
      holders.map(({ id }) => ({ id })),
    );
    await getReference(firestore, eventCollection, event.id).update({ confirmedSeatCount: tickets.length });
  }
};
