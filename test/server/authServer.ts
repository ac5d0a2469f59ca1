import { LOOPBACK_HOST, PROJECT_ID } from '@dev/environment';
import { connectToEmulators } from '@dev/stack/emulatorClient';
import { requestEmailCodeContract, verifyEmailCodeContract } from '@domain/auth/contracts';

import { testEnvironment } from '../environment';
import { createTestServer } from './testServer';

/** The uid that a custom token signs in. */
export function readTokenUid({ customToken }: { customToken: string }) {
  return JSON.parse(Buffer.from(customToken.split('.')[1]!, 'base64url').toString()).uid;
}

/** Resolves to the uid that the credentials sign in, or to `null` when Auth refuses them. */
export async function signInWithPassword(email: string, password: string) {
  const url = `http://${LOOPBACK_HOST}:${testEnvironment.getPort('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=test`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, password }),
  });
  return (await response.json()).localId ?? null;
}

/** The emulator's client API serves only the default project, so Auth is shared: use unique emails. */
export function createAuthServer() {
  const server = createTestServer({ auth: connectToEmulators(testEnvironment, PROJECT_ID).auth });
  const readLastCode = () => /^\d{6}$/m.exec(server.sentMail.at(-1)!.text)?.[0] as string;
  return {
    ...server,
    readLastCode,
    async requestCode(email: string, purpose: 'sign_in' | 'sign_up' = 'sign_in') {
      await server.callFunction(requestEmailCodeContract, null, { email, locale: 'en', purpose });
      return readLastCode();
    },
    verifyCode: (email: string, code: string, requestId?: string) =>
      server.callFunction(verifyEmailCodeContract, null, { email, code, requestId }),
  };
}

export function createWrongCode(code: string, offset = 1) {
  return String((Number(code) + offset) % 1e6).padStart(6, '0');
}
