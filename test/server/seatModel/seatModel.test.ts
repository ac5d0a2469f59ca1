import fc from 'fast-check';
import { expect, it } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@domain/time/durations';

import { expectConsistentSeats } from '../ticketing';
import { createCommandArbitraries, runJobsAfter } from './commands';
import { checkInvariants, setUpSeatSystem } from './model';

const SEED = 20_270_308;

const SHARED_TRANSITIONS = [
  'entry:waiting>offered',
  'entry:offered>deleted',
  'ticket:valid>transferred',
  'ticket:valid>checked_in',
  'ticket:valid>cancelled',
];
const PAYMENT_TRANSITIONS = [
  'order:created>paid',
  'order:created>declined',
  'order:created>cancelled',
  'order:expired>paid',
  'order:expired>late_payment',
  'order:paid>admin_request',
  'order:paid>event_cancelled',
  'order:paid>failing',
];

it.each([
  { eventKind: 'free', priceMinor: 0, numRuns: 8, expectedTransitions: SHARED_TRANSITIONS },
  {
    eventKind: 'paid',
    priceMinor: 850,
    numRuns: 24,
    expectedTransitions: [...SHARED_TRANSITIONS, ...PAYMENT_TRANSITIONS],
  },
] as const)(
  'keeps seats and payments consistent through random steps on a $eventKind event',
  { timeout: 10 * MINUTE_MS },
  async ({ eventKind, priceMinor, numRuns, expectedTransitions }) => {
    const observedTransitions = new Set<string>();
    const commandsArbitrary = fc.commands(createCommandArbitraries(eventKind), {
      maxCommands: 70,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(commandsArbitrary, async (commands) => {
        const system = await setUpSeatSystem(priceMinor);
        const model = {
          state: await expectConsistentSeats(system),
          chargedOrderIds: new Set<string>(),
          observedTransitions,
        };
        await fc.asyncModelRun(() => ({ model, real: system }), commands);

        // From any state, a cancellation with a working processor returns all the money.
        system.processorState.isFaulty = false;
        await system.cancelEvent();
        await runJobsAfter(system, DAY_MS);
        await checkInvariants(model, system);
        expect(model.state.event).toMatchObject({ confirmedSeatCount: 0, heldSeatCount: 0, waitingCount: 0 });
        expect(system.processorState.refundsByKey.size).toBe(model.chargedOrderIds.size);
      }),
      { seed: SEED, numRuns, unbiased: true },
    );

    expect(expectedTransitions.filter((transition) => !observedTransitions.has(transition))).toEqual([]);
  },
);
