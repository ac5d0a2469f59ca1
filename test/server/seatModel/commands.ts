import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect } from 'vitest';

import { checkInTicketContract } from '@domain/checkIn/contracts';
import type { Member } from '@domain/members/member';
import { cancelOrderContract } from '@domain/ticketing/contracts';
import type { Order } from '@domain/ticketing/order';
import { buildQrText } from '@domain/tickets/qrText';
import { isTicketConfirmed, type Ticket } from '@domain/tickets/ticket';
import { HOUR_MS, MINUTE_MS } from '@domain/time/durations';

import { collectOutcomes } from '../ticketing';
import { checkInvariants, type SeatModel, type SeatSystem } from './model';

interface StepInput {
  /** Selects among the members, orders or tickets that the step applies to. */
  index: number;
  recipientIndex: number;
  quantity: number;
  hasProcessorFault: boolean;
}

type Step = (model: SeatModel, system: SeatSystem, input: StepInput) => Promise<unknown>;

interface StepDefinition {
  weight: number;
  isApplicable: (model: SeatModel) => boolean;
  runStep: Step;
}

function selectItem<Item>(items: Item[], index: number) {
  return items[index % items.length]!;
}

async function isAccepted(request: Promise<unknown>) {
  return (await collectOutcomes([request]))[0] === 'accepted';
}

function defineStep(weight: number, runStep: Step): StepDefinition {
  return { weight, runStep, isApplicable: () => true };
}

/** A step on one of the documents that `listTargets` returns. It is skipped when there are none. */
function defineTargetedStep<Target>(
  weight: number,
  listTargets: (model: SeatModel) => Target[],
  runStep: (target: Target, ...args: Parameters<Step>) => Promise<unknown>,
): StepDefinition {
  return {
    weight,
    isApplicable: (model) => listTargets(model).length > 0,
    runStep: (model, system, input) =>
      runStep(selectItem(listTargets(model), input.index), model, system, input),
  };
}

/** Predicts a booking's result from the documents alone, without the event's counters. */
function canBook({ state: { event, tickets, entries } }: SeatModel, member: Member, quantity: number) {
  const occupiedSeatCount = tickets.filter(
    (ticket) => isTicketConfirmed(ticket) || ticket.status === 'pending_payment',
  ).length;
  const otherEntryCount = entries.filter(({ memberId }) => memberId !== member.id).length;
  const hasOffer = entries.some(({ memberId, status }) => memberId === member.id && status === 'offered');
  const hasSeats =
    quantity <= event.capacity - occupiedSeatCount - otherEntryCount || (hasOffer && quantity === 1);
  return event.status === 'published' && hasSeats;
}

async function bookSeats(
  member: Member,
  model: SeatModel,
  system: SeatSystem,
  { quantity, hasProcessorFault }: StepInput,
) {
  const { event, tickets, orders } = model.state;
  if (event.priceMinor === 0) {
    const hasRsvp = tickets.some((ticket) => ticket.memberId === member.id && isTicketConfirmed(ticket));
    const isExpected = (hasRsvp && event.status === 'published') || canBook(model, member, 1);
    expect(await isAccepted(system.createRsvp(member))).toBe(isExpected);
    return isExpected;
  }
  const hasUnpaidOrder = orders.some(
    ({ memberId, status }) => memberId === member.id && status === 'created',
  );
  const isExpected = !hasProcessorFault && !hasUnpaidOrder && canBook(model, member, quantity);
  expect(await isAccepted(system.createOrder(member, quantity))).toBe(isExpected);
  return isExpected;
}

function filterCheckouts(isMatch: (order: Order) => boolean = () => true) {
  return (model: SeatModel) =>
    model.state.orders.filter((order) => order.checkoutUrl !== null && isMatch(order));
}

function payOrder({ id }: Order, model: SeatModel, system: SeatSystem) {
  model.chargedOrderIds.add(id);
  return system.completePayment(id);
}

async function scanTicket({ callFunction, admin, eventId }: SeatSystem, ticket: Ticket) {
  const input = { eventId, scanId: randomUUID(), qrText: buildQrText(ticket) };
  return (await callFunction(checkInTicketContract, admin, input)).result;
}

export async function runJobsAfter(system: SeatSystem, durationMs: number) {
  system.advanceClock(durationMs);
  for (const jobName of [
    'expireOrders',
    'expireWaitlistOffers',
    'resumeEventCancellations',
    'retryRefunds',
  ]) {
    await system.runJob(jobName);
  }
}

const SHARED_STEPS = {
  bookOrJoinWaitlist: defineStep(24, async (model, system, input) => {
    const member = selectItem(system.members, input.index);
    if (!(await bookSeats(member, model, system, input))) await isAccepted(system.joinWaitlist(member));
  }),
  acceptOffer: defineTargetedStep(
    8,
    ({ state }) => state.entries.filter(({ status }) => status === 'offered'),
    ({ memberId }, model, system, input) =>
      bookSeats(system.getMember(memberId), model, system, { ...input, quantity: 1 }),
  ),
  leaveWaitlist: defineTargetedStep(
    3,
    ({ state }) => state.entries,
    ({ memberId }, _, system) => system.leaveWaitlist(system.getMember(memberId)),
  ),
  transferTicket: defineTargetedStep(
    8,
    ({ state }) => state.tickets.filter(isTicketConfirmed),
    async (ticket, _, system, { recipientIndex }) => {
      const recipient = selectItem(system.members, recipientIndex);
      if (await isAccepted(system.transferTicket({ id: ticket.memberId }, ticket.id, recipient))) {
        expect(await scanTicket(system, ticket)).toBe('unknown_ticket');
      }
    },
  ),
  checkInTicket: defineTargetedStep(
    4,
    ({ state }) => (state.event.status === 'published' ? state.tickets : []),
    async (ticket, _, system) =>
      expect((await scanTicket(system, ticket)) === 'checked_in').toBe(ticket.status === 'valid'),
  ),
  changeCapacity: defineStep(3, (_, system, { index }) =>
    isAccepted(system.editEvent({ capacity: 1 + (index % 5) })),
  ),
  expireOrders: defineStep(4, (_, system) => runJobsAfter(system, 31 * MINUTE_MS)),
  expireOffers: defineStep(4, (_, system) => runJobsAfter(system, 13 * HOUR_MS)),
  cancelEvent: defineStep(1, (_, system) => system.cancelEvent()),
};

const STEPS_BY_EVENT_KIND = {
  free: {
    ...SHARED_STEPS,
    cancelRsvp: defineTargetedStep(
      12,
      ({ state }) => state.tickets.filter(isTicketConfirmed),
      async ({ memberId, status }, { state }, system) =>
        expect(await isAccepted(system.cancelRsvp(system.getMember(memberId)))).toBe(
          status === 'valid' || state.event.status === 'cancelled',
        ),
    ),
  },
  paid: {
    ...SHARED_STEPS,
    payOrder: defineTargetedStep(
      16,
      filterCheckouts(({ status }) => status === 'created'),
      payOrder,
    ),
    payFailedOrder: defineTargetedStep(
      8,
      filterCheckouts(({ status }) => status === 'failed'),
      payOrder,
    ),
    repeatWebhook: defineTargetedStep(
      3,
      filterCheckouts(({ paidAt }) => paidAt !== null),
      payOrder,
    ),
    declinePayment: defineTargetedStep(6, filterCheckouts(), ({ id }, _, system) =>
      system.completePayment(id, 'failed'),
    ),
    cancelOrder: defineTargetedStep(4, filterCheckouts(), ({ id, memberId }, _, system) =>
      isAccepted(system.callFunction(cancelOrderContract, { id: memberId }, { orderId: id })),
    ),
    refundOrder: defineTargetedStep(6, filterCheckouts(), async ({ id }, model, system) =>
      expect(await isAccepted(system.refundOrder(id))).toBe(model.chargedOrderIds.has(id)),
    ),
  },
};

const stepInputArbitrary = fc.record<StepInput>({
  index: fc.nat(59),
  recipientIndex: fc.nat(59),
  quantity: fc.constantFrom(1, 1, 1, 2, 2, 4),
  hasProcessorFault: fc.nat(4).map((value) => value === 4),
});

export function createCommandArbitraries(eventKind: keyof typeof STEPS_BY_EVENT_KIND) {
  return Object.entries(STEPS_BY_EVENT_KIND[eventKind]).flatMap(([name, { weight, isApplicable, runStep }]) =>
    Array<fc.Arbitrary<fc.AsyncCommand<SeatModel, SeatSystem>>>(weight).fill(
      stepInputArbitrary.map((input) => ({
        check: isApplicable,
        toString: () => `${name}(${JSON.stringify(input)})`,
        async run(model, system) {
          system.processorState.isFaulty = input.hasProcessorFault;
          await runStep(model, system, input);
          await checkInvariants(model, system);
        },
      })),
    ),
  );
}
