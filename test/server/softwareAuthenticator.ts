import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

import { testEnvironment } from '../environment';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredentialData: 0x40 };

export interface CeremonyOptions {
  origin?: string;
  rpId?: string;
  isUserVerified?: boolean;
  /** Synced passkeys always report 0. */
  signatureCount?: number;
  attestationFormat?: string;
}

function computeSha256(data: string | Buffer) {
  return createHash('sha256').update(data).digest();
}

function encodeClientData(
  type: string,
  challenge: string,
  { origin = testEnvironment.webOrigin }: CeremonyOptions,
) {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

function encodeAuthenticatorData(
  { rpId = 'localhost', isUserVerified = true, signatureCount = 0 }: CeremonyOptions,
  credentialData = Buffer.alloc(0),
) {
  const header = Buffer.alloc(5);
  header[0] =
    FLAGS.userPresent |
    (isUserVerified ? FLAGS.userVerified : 0) |
    (credentialData.length > 0 ? FLAGS.hasCredentialData : 0);
  header.writeUInt32BE(signatureCount, 1);
  return Buffer.concat([computeSha256(rpId), header, credentialData]);
}

/** One ES256 credential that produces real WebAuthn responses. */
export function createSoftwareAuthenticator(credentialId = randomBytes(32)) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { x, y } = publicKey.export({ format: 'jwk' });
  const coseKey = new Map<number, number | Uint8Array>([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, Buffer.from(x!, 'base64url')],
    [-3, Buffer.from(y!, 'base64url')],
  ]);
  const aaguid = Buffer.alloc(16);
  const credentialData = Buffer.concat([
    aaguid,
    Buffer.from([0, credentialId.length]),
    credentialId,
    isoCBOR.encode(coseKey),
  ]);
  const id = credentialId.toString('base64url');

  return {
    credentialId,
    createAttestation(challenge: string, options: CeremonyOptions = {}) {
      const attestationObject = new Map<string, string | Uint8Array | Map<string, string>>([
        ['fmt', options.attestationFormat ?? 'none'],
        ['attStmt', new Map()],
        ['authData', encodeAuthenticatorData(options, credentialData)],
      ]);
      return {
        id,
        response: {
          clientDataJSON: encodeClientData('webauthn.create', challenge, options).toString('base64url'),
          attestationObject: Buffer.from(isoCBOR.encode(attestationObject)).toString('base64url'),
        },
      };
    },
    createAssertion(challenge: string, options: CeremonyOptions = {}) {
      const clientData = encodeClientData('webauthn.get', challenge, options);
      const authenticatorData = encodeAuthenticatorData(options);
      const signature = sign(
        'sha256',
        Buffer.concat([authenticatorData, computeSha256(clientData)]),
        privateKey,
      );
      return {
        id,
        response: {
          clientDataJSON: clientData.toString('base64url'),
          authenticatorData: authenticatorData.toString('base64url'),
          signature: signature.toString('base64url'),
        },
      };
    },
  };
}
