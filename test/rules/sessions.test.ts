import { expect, it } from 'vitest';

import { buildMember } from '@dev/seed/factories';
import { addMilliseconds, SECOND_MS } from '@domain/time/durations';

import { isAllowed, setUpRulesEnvironment, SIGN_IN_TIME } from './rulesEnvironment';

const { getClient, writeFixture } = setUpRulesEnvironment();

it.each([
  ['keeps a session that began with the password change', () => SIGN_IN_TIME, true],
  ['refuses an older session', () => addMilliseconds(SIGN_IN_TIME, SECOND_MS), false],
  ['keeps an older session during the first minute', () => new Date(), true],
])('%s', async (_, getChangeTime, isExpectedToRead) => {
  await writeFixture('members/member', buildMember({ id: 'member', sessionsValidSince: getChangeTime() }));
  expect(await isAllowed(getClient('member').doc('profiles/vip').get())).toBe(isExpectedToRead);
});
