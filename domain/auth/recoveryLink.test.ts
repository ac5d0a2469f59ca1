import { describe, expect, it } from 'vitest';

import { buildRecoveryLink, parseRecoveryLink } from './recoveryLink';

const LINK_ORIGIN = 'https://links.mimoza.example';
const TOKEN = 'ab12'.repeat(16);

describe('parseRecoveryLink', () => {
  it.each([
    buildRecoveryLink(LINK_ORIGIN, TOKEN),
    `${LINK_ORIGIN}/recover/?utm_source=mail#${TOKEN}`,
    `mimoza://recover#${TOKEN}`,
    `mimoza:///recover#${TOKEN}`,
    `app://recover#${TOKEN}`,
  ])('reads %s', (url) => {
    expect(parseRecoveryLink(LINK_ORIGIN, url)).toBe(TOKEN);
  });

  it.each([
    `${LINK_ORIGIN}/recover`,
    `${LINK_ORIGIN}/recover#`,
    `${LINK_ORIGIN}/event/recover#${TOKEN}`,
    `${LINK_ORIGIN}.other.example/recover#${TOKEN}`,
    '',
  ])('ignores %j', (url) => {
    expect(parseRecoveryLink(LINK_ORIGIN, url)).toBeNull();
  });
});
