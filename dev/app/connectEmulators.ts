import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClient } from '@/lib/backend/firebaseClient';

import type { DevEnvironment } from '../environment';

export function connectEmulators(
  client: FirebaseClient,
  { publicHost, getPort }: DevEnvironment,
): FirebaseClient {
  connectAuthEmulator(client.auth, `http://${publicHost}:${getPort('auth')}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, publicHost, getPort('firestore'));
  connectFunctionsEmulator(client.functions, publicHost, getPort('functions'));
  return client;
}
