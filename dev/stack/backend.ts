import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context as createBuildContext } from 'esbuild';

import baseConfig from '../../firebase.dev.json';
import { prepareFunctionsBuild } from '../../scripts/functionsBuild';
import { LOOPBACK_HOST, PROJECT_ID, type DevEnvironment, type PortName } from '../environment';
import { postCallable } from './emulatorClient';
import { assertPortsFree, assertPrerequisites } from './prerequisites';
import type { ProcessSupervisor } from './ProcessSupervisor';

function getFunctionsDirectory(supervisor: ProcessSupervisor): string {
  return path.join(supervisor.outputDirectory, 'functions');
}

/** The Firebase CLI takes hosts and ports only from a config file in the project root. */
async function writeEmulatorConfig(
  supervisor: ProcessSupervisor,
  environment: DevEnvironment,
): Promise<string> {
  const bindHost = environment.publicHost === 'localhost' ? LOOPBACK_HOST : '0.0.0.0';
  const getAddress = (name: PortName, host = LOOPBACK_HOST): object => ({
    host,
    port: environment.getPort(name),
  });
  const config = {
    ...baseConfig,
    functions: { ...baseConfig.functions, source: getFunctionsDirectory(supervisor) },
    emulators: {
      ...baseConfig.emulators,
      auth: getAddress('auth', bindHost),
      firestore: {
        ...getAddress('firestore', bindHost),
        websocketPort: environment.getPort('firestoreWebsocket'),
      },
      functions: getAddress('functions', bindHost),
      hub: getAddress('hub'),
      logging: getAddress('logging'),
      eventarc: getAddress('eventarc'),
      tasks: getAddress('tasks'),
    },
  };
  const configPath = `firebase.dev.${environment.portOffset}.json`;
  await writeFile(configPath, JSON.stringify(config, null, 2));
  return configPath;
}

async function startEmulators(
  supervisor: ProcessSupervisor,
  environment: DevEnvironment,
  extraArgs: string[],
  sendProbe: () => Promise<Response>,
): Promise<void> {
  assertPrerequisites();
  await assertPortsFree(environment, ['auth', 'firestore', 'firestoreWebsocket', 'hub', 'logging']);
  const configPath = await writeEmulatorConfig(supervisor, environment);
  // The CLI keeps one locator file per project id in the temporary directory.
  const temporaryDirectory = path.resolve(supervisor.outputDirectory, 'tmp');
  await mkdir(temporaryDirectory, { recursive: true });
  await supervisor.startServer(
    {
      name: 'emulators',
      command: 'firebase',
      args: ['emulators:start', '--project', PROJECT_ID, '--config', configPath, ...extraArgs],
      env: {
        // Skips the CLI's update checks, which need the internet.
        CI: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        METADATA_SERVER_DETECTION: 'none',
        TMPDIR: temporaryDirectory,
      },
    },
    sendProbe,
  );
}

/** Auth and Firestore only, for code that calls handlers directly. */
export function startDatabase(supervisor: ProcessSupervisor, environment: DevEnvironment): Promise<void> {
  // The CLI starts Auth after Firestore.
  return startEmulators(supervisor, environment, ['--only', 'auth,firestore'], () =>
    fetch(`http://${LOOPBACK_HOST}:${environment.getPort('auth')}`),
  );
}

async function watchFunctions(supervisor: ProcessSupervisor, environment: DevEnvironment): Promise<void> {
  const outputDirectory = getFunctionsDirectory(supervisor);
  const buildContext = await createBuildContext(
    await prepareFunctionsBuild('dev/functions/index.ts', outputDirectory),
  );
  supervisor.addCleanupTask(() => buildContext.dispose());
  await writeFile(
    path.join(outputDirectory, '.env'),
    `MIMOZA_PORT_OFFSET=${environment.portOffset}\nMIMOZA_PUBLIC_HOST=${environment.publicHost}\n`,
  );
  await buildContext.rebuild();
  await buildContext.watch();
}

/** maildev, and the Auth, Firestore and Functions emulators on a watched build of the dev entry. */
export async function startBackend(
  supervisor: ProcessSupervisor,
  environment: DevEnvironment,
): Promise<void> {
  const formatPort = (name: PortName): string => String(environment.getPort(name));
  await assertPortsFree(environment, ['functions', 'inspector', 'eventarc', 'tasks', 'smtp', 'inbox']);
  await watchFunctions(supervisor, environment);
  await startEmulators(
    supervisor,
    environment,
    // `--inspect-functions` runs every function in one process instead of one process each.
    ['--only', 'auth,firestore,functions', '--inspect-functions', formatPort('inspector')],
    () => postCallable(environment, 'getCapabilities', {}),
  );
  await supervisor.startServer(
    {
      name: 'maildev',
      command: 'node_modules/.bin/maildev',
      args: [
        '--ip',
        LOOPBACK_HOST,
        '--web-ip',
        LOOPBACK_HOST,
        '--smtp',
        formatPort('smtp'),
        '--web',
        formatPort('inbox'),
      ],
    },
    () => fetch(`${environment.inboxOrigin}/api/email`),
  );
}
