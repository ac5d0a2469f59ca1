import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { MINUTE_MS } from '@domain/time/durations';

import { runScript } from '../scripts/runScript';
import { createDevEnvironment, type DevEnvironment } from './environment';
import { SCHEDULED_JOBS } from './functions/scheduler';
import { seedClub } from './seed';
import { startBackend } from './stack/backend';
import { connectToEmulators, postCallable } from './stack/emulatorClient';
import { assertPortsFree } from './stack/prerequisites';
import { runStack } from './stack/runStack';
import { exportWebApp, serveDirectory, startExpo } from './stack/webApp';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const MAX_PORT_OFFSET = 50_000;

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (lanInterface === undefined) throw new Error('--lan needs a network interface with an IPv4 address.');
  return lanInterface.address;
}

function parsePortOffset(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= MAX_PORT_OFFSET) return Number(text);
  throw new Error(`--port-offset must be an integer from 0 to ${MAX_PORT_OFFSET}; got "${text}".`);
}

/** The emulator never fires `onSchedule` functions. */
function startScheduler(environment: DevEnvironment): void {
  for (const { name, intervalMinutes } of SCHEDULED_JOBS) {
    setInterval(() => {
      postCallable(environment, 'runScheduledJob', { jobName: name })
        .then(({ ok, status }) => {
          if (!ok) throw new Error(`runScheduledJob returned status ${status}.`);
        })
        .catch((error: unknown) => console.error(`Scheduled job ${name} failed.`, error));
    }, intervalMinutes * MINUTE_MS);
  }
}

function printSummary(environment: DevEnvironment, logDirectory: string): void {
  const loginLines = Object.entries(TEST_LOGINS).map(([name, { email }]) => `  ${name.padEnd(11)}${email}`);
  console.log(`
Mimoza is running. Ctrl-C stops it.

  App        ${environment.webOrigin}
  Mail       ${environment.inboxOrigin}
  Functions  ${environment.functionsOrigin}
  Logs       ${logDirectory}

Test logins (password ${TEST_PASSWORD}):
${loginLines.join('\n')}
`);
}

runScript(async () => {
  const { values: options } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      optimized: { type: 'boolean', default: false },
      'port-offset': { type: 'string', default: '0' },
    },
  });
  const environment = createDevEnvironment(
    parsePortOffset(options['port-offset']),
    options.lan ? findLanAddress() : 'localhost',
  );

  await runStack(environment, async (supervisor) => {
    await assertPortsFree(environment, ['web']);
    console.log('Starting the emulators, maildev and the app…');
    await startBackend(supervisor, environment);
    await seedClub(connectToEmulators(environment));
    if (options.optimized) {
      await serveDirectory(supervisor, await exportWebApp(supervisor, 'dev'), environment.getPort('web'));
    } else {
      await startExpo(supervisor, environment);
    }
    startScheduler(environment);
    printSummary(environment, supervisor.outputDirectory);
    throw await supervisor.waitForServerExit();
  });
});
