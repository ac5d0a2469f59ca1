import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { LOOPBACK_HOST, type DevEnvironment } from '../environment';
import type { ProcessSupervisor } from './ProcessSupervisor';

export const EXPO_COMMAND = path.resolve('node_modules/.bin/expo');
export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  BROWSER: 'none',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function startExpo(supervisor: ProcessSupervisor, environment: DevEnvironment): Promise<void> {
  const hostOption = environment.publicHost === 'localhost' ? '--localhost' : '--lan';
  const port = environment.getPort('web');
  return supervisor.startServer(
    {
      name: 'expo',
      command: EXPO_COMMAND,
      args: ['start', '--web', hostOption, '--port', String(port)],
      cwd: 'dev',
      env: EXPO_ENV,
    },
    () => fetch(`http://localhost:${port}/status`),
  );
}

/** Exports the Expo project in `projectDirectory` for the web, and returns the output directory. */
export async function exportWebApp(supervisor: ProcessSupervisor, projectDirectory: string): Promise<string> {
  const name = `export-${path.basename(projectDirectory)}`;
  const outputDirectory = path.resolve(supervisor.outputDirectory, name);
  await supervisor.runToCompletion({
    name,
    command: EXPO_COMMAND,
    args: ['export', '--platform', 'web', '--output-dir', outputDirectory],
    cwd: projectDirectory,
    env: EXPO_ENV,
  });
  return outputDirectory;
}

export async function serveDirectory(
  supervisor: ProcessSupervisor,
  directory: string,
  port: number,
): Promise<void> {
  const server = createServer(sirv(directory, { single: true, etag: true, dev: true })).listen(
    port,
    LOOPBACK_HOST,
  );
  await once(server, 'listening');
  supervisor.addCleanupTask(() => {
    const closed = once(server.close(), 'close');
    server.closeAllConnections();
    return closed;
  });
}
