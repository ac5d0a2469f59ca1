import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { LOOPBACK_HOST, type DevEnvironment, type PortName } from '../environment';

export function assertPrerequisites(): void {
  if (which.sync('firebase', { nothrow: true }) === null) {
    throw new Error('The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools');
  }
  // macOS ships a `java` stub that fails without a JDK, so finding it on PATH is not enough.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH. Install a JDK; the Firestore emulator needs it.');
  }
}

export async function assertPortsFree(
  environment: DevEnvironment,
  portNames: readonly PortName[],
): Promise<void> {
  for (const portName of portNames) {
    const port = environment.getPort(portName);
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch((cause: unknown) => {
      throw new Error(`Port ${port} (${portName}) is in use. Stop its process, or pass --port-offset.`, {
        cause,
      });
    });
    await once(server.close(), 'close');
  }
}
