import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { z } from 'zod';

import { createDependencies, type Dependencies } from '@server/lib/dependencies';

import { LOOPBACK_HOST, PROJECT_ID, type DevEnvironment } from '../environment';
import { createDevProviders } from '../functions/providers';
import { TEST_LOGINS, TEST_PASSWORD, type TestLoginName } from '../testLogins';

/** The functions' dev dependencies, for a Node process outside the Functions emulator. */
export function connectToEmulators(environment: DevEnvironment, projectId = PROJECT_ID): Dependencies {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${environment.getPort('firestore')}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${environment.getPort('auth')}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return createDependencies(initializeApp({ projectId }, randomUUID()), (firestore) =>
    createDevProviders(firestore, environment),
  );
}

export function postCallable(
  environment: DevEnvironment,
  name: string,
  data: unknown,
  idToken?: string,
): Promise<Response> {
  return fetch(`${environment.functionsOrigin}/${name}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idToken !== undefined && { authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
}

export async function clearEmulators(environment: DevEnvironment, projectId = PROJECT_ID): Promise<void> {
  const resourcePaths = { firestore: 'databases/(default)/documents', auth: 'accounts' };
  for (const name of ['firestore', 'auth'] as const) {
    const url = `http://${LOOPBACK_HOST}:${environment.getPort(name)}/emulator/v1/projects/${projectId}/${resourcePaths[name]}`;
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}.`);
  }
}

export async function fetchTestIdToken(
  environment: DevEnvironment,
  loginName: TestLoginName,
): Promise<string> {
  const url = `http://${LOOPBACK_HOST}:${environment.getPort('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=test`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({
      email: TEST_LOGINS[loginName].email,
      password: TEST_PASSWORD,
      returnSecureToken: true,
    }),
  });
  return z.object({ idToken: z.string() }).parse(await response.json()).idToken;
}
