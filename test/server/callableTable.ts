import { randomUUID } from 'node:crypto';

import type { AccessLevel } from '@domain/callable';
import type { RefusalReason } from '@domain/refusals';
import { addMilliseconds, DAY_MS } from '@domain/time/durations';

/** `nonOwnerRefusal` is what another active member gets for `input`, which names the standard login's documents. */
type CallableRow = [access: AccessLevel, input?: Record<string, unknown>, nonOwnerRefusal?: RefusalReason];

export const OWNED_DOCUMENT_ID = 'owned';

const requestId = randomUUID();
const [startsAt, endsAt] = [1, 2].map((dayCount) =>
  addMilliseconds(new Date(), dayCount * DAY_MS).toISOString(),
);
const eventId = 'bosphorus-gala';
const ticketId = 'bosphorus-gala-defne-2';
const orderId = 'bosphorus-gala-defne';
const conversationId = 'gala-table';
const businessId = 'kil-atolye';
const jobId = 'studio-assistant';
const raffleId = 'book-box';
const memberId = 'elif';
const mail = { email: 'nora@example.com', locale: 'en' };
const binary = 'AAAA';
const listing = { description: 'A description.', requestId };

export const CALLABLE_TABLE: Record<string, CallableRow> = {
  createMember: [
    'guest',
    { ...mail, code: '123456', firstName: 'Nora', hasAcceptedTerms: true, hasDeclaredEligibility: true },
  ],
  finishPasskeySignIn: [
    'guest',
    {
      challenge: binary,
      assertion: {
        id: binary,
        response: { clientDataJSON: binary, authenticatorData: binary, signature: binary },
      },
    },
  ],
  getCapabilities: ['guest'],
  getInvitation: ['guest', { eventId }],
  redeemRecoveryLink: ['guest', { token: binary }],
  removeDeviceToken: ['guest', { memberId, token: binary }],
  requestEmailCode: ['guest', { ...mail, purpose: 'sign_in' }],
  requestRecovery: ['guest', mail],
  startPasskeySignIn: ['guest'],
  verifyEmailCode: ['guest', { email: mail.email, code: '123456' }],

  deleteAccount: ['account'],
  exportAccountData: ['account'],
  finishPasskeyRegistration: [
    'account',
    {
      name: 'Phone',
      challenge: binary,
      attestation: { id: binary, response: { clientDataJSON: binary, attestationObject: binary } },
    },
  ],
  listPasskeys: ['account'],
  removePasskey: ['account', { passkeyId: OWNED_DOCUMENT_ID }, 'owner_required'],
  renamePasskey: ['account', { passkeyId: OWNED_DOCUMENT_ID, name: 'Phone' }, 'owner_required'],
  setPassword: ['account', { password: 'a long enough phrase' }],
  startPasskeyRegistration: ['account'],
  updateProfile: ['account', { firstName: 'Nora', locale: 'tr' }],

  addGroupMembers: ['member', { conversationId, memberIds: ['leyla'] }, 'conversation_not_found'],
  blockMember: ['member', { memberId }],
  cancelOrder: ['member', { orderId }, 'order_not_found'],
  cancelRsvp: ['member', { eventId: 'founders-breakfast' }],
  createConversation: ['member', { kind: 'private', memberIds: [memberId] }],
  createOrder: ['member', { eventId, quantity: 1, requestId, guestNames: [] }],
  createReport: [
    'member',
    { targetType: 'member', targetId: memberId, reason: 'spam', details: '', requestId },
  ],
  createRsvp: ['member', { eventId: 'founders-breakfast' }],
  deleteBusiness: ['member', { businessId }, 'owner_required'],
  deleteMessage: ['member', { conversationId, messageId: 'gala-table-4' }, 'conversation_not_found'],
  enterRaffle: ['member', { raffleId, requestId }],
  getWaitlistPosition: ['member', { eventId: 'sunrise-yoga' }],
  joinWaitlist: ['member', { eventId: 'sunrise-yoga' }],
  leaveConversation: ['member', { conversationId }],
  leaveWaitlist: ['member', { eventId: 'sunrise-yoga' }],
  markConversationRead: ['member', { conversationId, messageId: 'gala-table-4' }, 'conversation_not_found'],
  markInboxRead: ['member'],
  markNotificationRead: ['member', { notificationId: OWNED_DOCUMENT_ID }, 'owner_required'],
  registerDeviceToken: ['member', { token: binary, platform: 'ios' }],
  removeGroupMember: ['member', { conversationId, memberId }, 'conversation_not_found'],
  removeMedia: ['member', { url: `media://${OWNED_DOCUMENT_ID}` }, 'owner_required'],
  renameGroup: ['member', { conversationId, name: 'Table 5' }, 'conversation_not_found'],
  renameGuest: ['member', { ticketId, holderName: 'Nora' }, 'ticket_not_held'],
  saveBusiness: ['member', { ...listing, businessId, name: 'Kil', category: 'other' }, 'owner_required'],
  saveJob: [
    'member',
    {
      ...listing,
      jobId,
      title: 'Potter',
      company: 'Kil',
      location: 'Moda',
      remote: false,
      applyContact: mail.email,
    },
    'owner_required',
  ],
  setConversationMuted: ['member', { conversationId, muted: true }, 'conversation_not_found'],
  setJobStatus: ['member', { jobId, status: 'closed' }, 'owner_required'],
  transferTicket: ['member', { ticketId, recipientId: memberId }, 'ticket_not_held'],
  unblockMember: ['member', { memberId }],
  uploadMedia: ['member', { requestId, path: 'photos', base64: binary }],
  verifyPurchase: ['member', { receipt: binary }],

  approveBusiness: ['admin', { businessId, revision: 1 }],
  cancelEvent: ['admin', { eventId }],
  checkInTicket: ['admin', { eventId, ticketId, scanId: requestId }],
  countRaffleEntries: ['admin', { raffleId }],
  deleteEventDraft: ['admin', { eventId: 'island-retreat' }],
  deleteMember: ['admin', { memberId }],
  deleteRaffle: ['admin', { raffleId }],
  drawRaffle: ['admin', { raffleId }],
  exportGuestList: ['admin', { eventId, locale: 'en', delimiter: ',' }],
  getEventStatistics: ['admin', { eventId }],
  getGuestListChanges: ['admin', { eventId, changedSince: startsAt }],
  getGuestListPage: ['admin', { eventId }],
  getRefundProgress: ['admin', { eventId }],
  hideBusiness: ['admin', { businessId }],
  messageHolders: ['admin', { eventId, message: 'Doors open at seven.', requestId }],
  refundOrder: ['admin', { orderId }],
  removeJob: ['admin', { jobId }],
  resolveReport: ['admin', { reportId: 'starter-kit-job', resolution: 'dismiss' }],
  saveEvent: [
    'admin',
    {
      title: 'Picnic',
      description: '',
      startsAt,
      endsAt,
      timeZone: 'Europe/London',
      venueName: 'Park',
      address: 'Kew',
      lat: 51,
      lng: 0,
      priceMinor: 0,
      currency: 'GBP',
      capacity: 5,
      vipOnly: false,
      status: 'draft',
    },
  ],
  saveRaffle: [
    'admin',
    {
      kind: 'standalone',
      title: 'Tea',
      prize: 'Tea for two',
      closesAt: endsAt,
      maxEntriesPerMember: 1,
      vipOnly: false,
    },
  ],
  setMemberRole: ['admin', { memberId, role: 'admin' }],
  setMemberStatus: ['admin', { memberIds: [memberId], status: 'suspended', reason: 'Spam' }],
  undoCheckIn: ['admin', { ticketId, scanId: requestId }],
};
