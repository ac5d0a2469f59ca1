import { expect, it } from 'vitest';

import { buildTicket } from '@dev/seed/factories';
import { deleteEventDraftContract } from '@domain/events/contracts';
import { eventCollection } from '@domain/events/event';
import { ticketCollection } from '@domain/tickets/ticket';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';

it('deletes only a draft that never had a ticket, also when the request repeats', async () => {
  const server = createTestServer();
  const admin = await server.addMember({ role: 'admin' });
  const deleteDraft = (eventId: string) => server.callFunction(deleteEventDraftContract, admin, { eventId });
  await server.addEvent({ id: 'draft', status: 'draft' });
  await server.addEvent({ id: 'published' });
  await server.addEvent({ id: 'withdrawn', status: 'draft' });
  await server.addDocuments(ticketCollection, [
    buildTicket({ eventId: 'withdrawn', memberId: admin.id, status: 'refunded' }),
  ]);

  await deleteDraft('draft');
  await deleteDraft('draft');
  await expectRefusal(deleteDraft('published'), 'event_not_deletable');
  await expectRefusal(deleteDraft('withdrawn'), 'event_not_deletable');
  expect((await server.readCollection(eventCollection)).map(({ id }) => id)).toEqual([
    'published',
    'withdrawn',
  ]);
});
