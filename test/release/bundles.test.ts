import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { PROJECT_ID, SUPPORT_EMAIL } from '@dev/environment';
import { DEV_FEATURES } from '@dev/functions/devFeatures';
import { TEST_LOGINS, TEST_PASSWORD } from '@dev/testLogins';
import { SERVER_FEATURES } from '@server/serverFeatures';

import { exportPhoneBundle } from '../../scripts/exportPhoneBundle';

const devFunctionNames = DEV_FEATURES.filter((feature) => !SERVER_FEATURES.includes(feature)).flatMap(
  ({ callables = [], httpEndpoints = [] }) =>
    [...callables.map(({ contract }) => contract), ...httpEndpoints].map(({ name }) => name),
);

const DEV_MARKERS = [
  ...devFunctionNames,
  ...Object.values(TEST_LOGINS).map(({ email }) => email),
  TEST_PASSWORD,
  PROJECT_ID,
  SUPPORT_EMAIL,
  'Dev panel',
  'dev-api-key',
  'createFake',
  'createDevEnvironment',
  'MIMOZA_PORT_OFFSET',
];

function listDevMarkers(bundle: string) {
  const emulatorAddresses = bundle.match(/(localhost|127\.0\.0\.1):(5001|8080|9099|1025)\b/g) ?? [];
  return [...DEV_MARKERS.filter((marker) => bundle.includes(marker)), ...emulatorAddresses];
}

test.each(['ios', 'android'] as const)(
  'the %s bundle has no stand-in, test login or emulator address',
  async (platform) => {
    const bundle = (await exportPhoneBundle(platform, 'js')).toString();
    expect(bundle.includes('checkInTicket')).toBe(true);
    expect(listDevMarkers(bundle)).toEqual([]);
  },
);

test('the functions bundle has no stand-in, and starts without the mail and passkey libraries', () => {
  execFileSync('npm', ['run', 'build:functions']);
  expect(listDevMarkers(readFileSync('build/functions/index.js', 'utf8'))).toEqual([]);

  const probe = `JSON.stringify([Object.keys(require('./build/functions')), Object.keys(require.cache)])`;
  const output = execFileSync('node', ['--print', probe], {
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none' },
  });
  const [functionNames, modulePaths]: string[][] = JSON.parse(output.toString());
  expect(functionNames).toEqual(expect.arrayContaining(['createRsvp', 'checkInTicket', 'expireOrders']));
  expect(modulePaths!.filter((modulePath) => /nodemailer|simplewebauthn/.test(modulePath))).toEqual([]);
});
