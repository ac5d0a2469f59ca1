import { describe, expect, it } from 'vitest';

import { RAFFLE_KINDS } from './raffle';
import { createBlankRaffleForm, raffleFormSchema } from './raffleForm';

const VALID_FORM = {
  ...createBlankRaffleForm(new Date('2027-01-07T12:00:00Z'), 'Europe/London'),
  title: '  Spa   day ',
  prize: 'For two',
  closesAt: { date: '2027-04-10', time: '19:00' },
  maxEntriesPerMember: ' 3 ',
};

describe('raffleFormSchema', () => {
  it('normalises text, and uses the offset of the closing date', () => {
    expect(raffleFormSchema.parse(VALID_FORM)).toMatchObject({
      title: 'Spa day',
      closesAt: '2027-04-10T18:00:00.000Z',
      maxEntriesPerMember: 3,
      winnerCount: 1,
    });
  });

  it.each([
    [{ kind: 'event' }, 'eventId'],
    [{ closesAt: { date: '2027-03-28', time: '01:30' } }, 'closesAt'],
    [{ closesAt: { date: '', time: '19:00' } }, 'closesAt'],
    [{ maxEntriesPerMember: '1,5' }, 'maxEntriesPerMember'],
    [{ winnerCount: '0' }, 'winnerCount'],
    [{ winnerCount: '101' }, 'winnerCount'],
  ])('reports %o at its field', (overrides, fieldName) => {
    const { error } = raffleFormSchema.safeParse({ ...VALID_FORM, ...overrides });
    expect(error?.issues.map(({ path }) => path)).toEqual([[fieldName]]);
  });
});

it('lists the kinds in the descending order that the open raffles query relies on', () => {
  expect(RAFFLE_KINDS).toEqual([...RAFFLE_KINDS].sort().reverse());
});
