import { buildConversation, buildMessage } from '@dev/seed/chatFactories';
import { buildEvent, buildMember, buildTicket } from '@dev/seed/factories';
import { buildBlock, buildBusiness, buildJob, buildReport } from '@dev/seed/listingFactories';
import { buildOrder } from '@dev/seed/orderFactory';
import { buildEntries, buildRaffle } from '@dev/seed/raffleFactories';
import { auditCollection } from '@domain/audit/auditEntry';
import { markConversationReadContract } from '@domain/chat/contracts';
import { conversationCollection, createMessagePreview } from '@domain/chat/conversation';
import { getMessageCollection } from '@domain/chat/message';
import { createParticipant, getParticipantCollection } from '@domain/chat/participant';
import { getGuestListChangesContract, getGuestListPageContract } from '@domain/checkIn/contracts';
import { createGuest } from '@domain/checkIn/guest';
import { encodeGuest } from '@domain/checkIn/guestRow';
import { scanCollection } from '@domain/checkIn/scan';
import type { CollectionDefinition, StoredDocument } from '@domain/collection';
import { getEventStatisticsContract } from '@domain/dashboard/contracts';
import { businessCollection } from '@domain/directory/business';
import { eventCollection } from '@domain/events/event';
import { jobCollection } from '@domain/jobs/job';
import { getInvitationContract } from '@domain/links/contracts';
import { createProfile, memberCollection, profileCollection, type Member } from '@domain/members/member';
import { blockCollection } from '@domain/moderation/block';
import { createJobEvidence } from '@domain/moderation/evidence';
import { reportCollection } from '@domain/moderation/report';
import { notificationCollection } from '@domain/notifications/notification';
import { listPasskeysContract } from '@domain/passkeys/contracts';
import { countRaffleEntriesContract } from '@domain/raffles/contracts';
import { raffleCollection } from '@domain/raffles/raffle';
import { raffleEntryCollection } from '@domain/raffles/raffleEntry';
import { createSearchTokens } from '@domain/search';
import { orderCollection } from '@domain/ticketing/order';
import { ticketCollection } from '@domain/tickets/ticket';

import { createBackend } from './renderApp';

export const SAMPLE_IDS = {
  eventId: 'gala',
  ticketId: 'gala-ticket',
  orderId: 'gala-order',
  conversationId: 'walkers',
  raffleId: 'theatre',
  jobId: 'studio-manager',
  businessId: 'lodos',
  reportId: 'spam-report',
  memberId: 'elif',
};

/** A backend with a document of every kind that a screen reads. `viewer` is signed in; `null` is a guest. */
export function createSampleClub(viewer: Member | null) {
  const { eventId, ticketId, orderId, conversationId, raffleId, jobId, businessId, reportId } = SAMPLE_IDS;
  const backend = createBackend(viewer);
  function addDocuments<Model extends StoredDocument>(
    collection: CollectionDefinition<Model>,
    ...documents: Partial<Model>[]
  ) {
    backend.setDocuments(
      collection,
      documents.map((document) => collection.schema.parse(document)),
    );
  }

  const now = new Date();
  const holder = viewer ?? buildMember();
  const memberId = holder.id;
  const otherMembers = [
    buildMember({ id: SAMPLE_IDS.memberId, firstName: 'Elif', tier: 'vip' }),
    buildMember({ id: 'nil', firstName: 'Nil' }),
    buildMember({ id: 'zehra', firstName: 'Zehra' }),
    buildMember({ id: 'ipek', firstName: 'İpek', status: 'pending', referredBy: 'elif' }),
  ].map((member) => ({ ...member, searchTokens: createSearchTokens(member.firstName) }));
  addDocuments(memberCollection, ...otherMembers);
  addDocuments(profileCollection, ...otherMembers.map(createProfile));
  addDocuments(blockCollection, buildBlock(memberId, 'zehra'));
  addDocuments(auditCollection, {
    id: 'approval',
    action: 'member_approved',
    actorId: memberId,
    targetId: 'nil',
    createdAt: now,
  });
  addDocuments(notificationCollection, {
    id: 'reminder',
    memberId,
    category: 'events',
    destination: { type: 'event', eventId },
    text: {
      en: { title: 'See you soon', body: 'Doors open at 19:00.' },
      tr: { title: 'Görüşmek üzere', body: 'Kapılar 19:00’da açılıyor.' },
    },
    isRead: true,
    createdAt: now,
  });
  backend.mockCallable(listPasskeysContract, () => ({
    passkeys: [{ id: 'phone', name: 'Work phone', createdAt: now, lastUsedAt: now }],
  }));

  const event = buildEvent({ id: eventId, title: 'Winter Gala', priceMinor: 125_000, confirmedSeatCount: 1 });
  const ticket = buildTicket({ id: ticketId, eventId, memberId, orderId, kind: 'paid', reference: 'K7M4QX' });
  addDocuments(eventCollection, event);
  addDocuments(ticketCollection, ticket);
  addDocuments(orderCollection, buildOrder({ id: orderId, eventId, memberId, ticketIds: [ticketId] }));
  addDocuments(scanCollection, {
    id: 'first-scan',
    eventId,
    ticketId,
    actorId: 'elif',
    reference: ticket.reference,
    holderName: ticket.holderName,
    outcome: 'checked_in',
    category: 'undone',
    scannedAt: now,
    expiresAt: event.endsAt,
  });
  backend.mockCallable(getInvitationContract, () => ({ inviterName: 'Elif', event }));
  backend.mockCallable(getGuestListPageContract, () => ({
    guestRows: [encodeGuest(createGuest(ticket, holder))],
    syncCursor: now,
    lastTicketId: null,
  }));
  backend.mockCallable(getGuestListChangesContract, () => ({ guestRows: [], syncCursor: now }));
  backend.mockCallable(getEventStatisticsContract, () => ({
    checkedInCount: 0,
    conflictCount: 0,
    revenueMinor: event.priceMinor,
    refundCount: 0,
    arrivalBuckets: [],
  }));

  const message = buildMessage({ conversationId, senderId: 'elif', body: 'Ferry at six?', createdAt: now });
  addDocuments(
    conversationCollection,
    buildConversation({
      id: conversationId,
      participantIds: [memberId, 'elif'],
      lastMessage: createMessagePreview(message),
    }),
  );
  addDocuments(getMessageCollection(conversationId), message);
  addDocuments(getParticipantCollection(conversationId), createParticipant(conversationId, memberId, now));
  backend.mockCallable(markConversationReadContract);

  const raffle = buildRaffle({ id: raffleId, title: 'Theatre Night' });
  addDocuments(raffleCollection, raffle);
  addDocuments(raffleEntryCollection, ...buildEntries(raffle, memberId));
  backend.mockCallable(countRaffleEntriesContract, () => ({ entryCount: 1, memberCount: 1 }));

  const job = buildJob({ id: jobId, posterId: memberId, title: 'Studio Manager' });
  addDocuments(jobCollection, job);
  addDocuments(
    businessCollection,
    buildBusiness({ id: businessId, ownerId: memberId, name: 'Lodos Prints' }),
  );
  addDocuments(
    reportCollection,
    buildReport({
      id: reportId,
      reporterId: 'elif',
      targetType: 'job',
      targetId: jobId,
      evidence: createJobEvidence(job),
    }),
  );
  return backend;
}
