import type { Member } from '@domain/members/member';
import type { Passkey } from '@domain/passkeys/passkey';
import type {
  Assertion,
  AssertionOptions,
  Attestation,
  RegistrationOptions,
} from '@domain/passkeys/webauthn';
import type { ServerSettings } from '@server/lib/dependencies';
import { createRefusal } from '@server/lib/refusal';

import { CHALLENGE_LIFETIME_MS } from './challenges';

// @simplewebauthn/server is imported on first use, which keeps it out of other functions' cold starts.

interface Expectations {
  expectedChallenge: string;
  expectedRPID: string;
  expectedOrigin: string[];
  requireUserVerification: true;
}

function getRelyingPartyId({ linkOrigin }: ServerSettings): string {
  return new URL(linkOrigin).hostname;
}

function createExpectations(settings: ServerSettings, challenge: string): Expectations {
  const relyingPartyId = getRelyingPartyId(settings);
  const iosOrigin = `https://${relyingPartyId}`;
  const androidOrigins = settings.androidCertificateFingerprints.map((fingerprint) => {
    const digest = Buffer.from(fingerprint.replace(/[\s:]/g, ''), 'hex');
    return `android:apk-key-hash:${digest.toString('base64url')}`;
  });
  return {
    expectedChallenge: challenge,
    expectedRPID: relyingPartyId,
    expectedOrigin: [settings.linkOrigin, iosOrigin, ...androidOrigins],
    requireUserVerification: true,
  };
}

/** Adds the fields that the library requires and that carry no information. */
function expandCredential<Credential extends { id: string }>(
  credential: Credential,
): Credential & { rawId: string; type: 'public-key'; clientExtensionResults: object } {
  return { ...credential, rawId: credential.id, type: 'public-key', clientExtensionResults: {} };
}

/** The library reports every failed check as a plain `Error`. */
function rejectCredential(cause: unknown): never {
  throw createRefusal('passkey_rejected', `WebAuthn verification failed: ${String(cause)}`);
}

export async function createRegistrationOptions(
  settings: ServerSettings,
  member: Member,
  existingPasskeys: Passkey[],
): Promise<RegistrationOptions> {
  const { generateRegistrationOptions } = await import('@simplewebauthn/server');
  return generateRegistrationOptions({
    rpName: 'Mimoza',
    rpID: getRelyingPartyId(settings),
    userID: Buffer.from(member.id),
    userName: member.email,
    userDisplayName: member.firstName,
    timeout: CHALLENGE_LIFETIME_MS,
    attestationType: 'none',
    excludeCredentials: existingPasskeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
}

export async function createAssertionOptions(settings: ServerSettings): Promise<AssertionOptions> {
  const { generateAuthenticationOptions } = await import('@simplewebauthn/server');
  return generateAuthenticationOptions({
    rpID: getRelyingPartyId(settings),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
}

/** No attestation is requested, and validating a certificate chain would fetch the URLs inside it. */
async function assertNoCertificateChain({ response }: Attestation): Promise<void> {
  const { decodeAttestationObject } = await import('@simplewebauthn/server/helpers');
  const decoded = decodeAttestationObject(
    new Uint8Array(Buffer.from(response.attestationObject, 'base64url')),
  );
  const format = decoded.get('fmt');
  const isSelfAttested = format === 'packed' && decoded.get('attStmt').get('x5c') === undefined;
  if (format !== 'none' && !isSelfAttested)
    throw new Error(`Attestation format ${format} was not requested.`);
}

export async function verifyAttestation(
  settings: ServerSettings,
  challenge: string,
  attestation: Attestation,
): Promise<Pick<Passkey, 'credentialId' | 'publicKey' | 'signatureCount'>> {
  const { verifyRegistrationResponse } = await import('@simplewebauthn/server');
  await assertNoCertificateChain(attestation).catch(rejectCredential);
  const { registrationInfo } = await verifyRegistrationResponse({
    ...createExpectations(settings, challenge),
    response: expandCredential(attestation),
  }).catch(rejectCredential);
  if (registrationInfo?.credential.id !== attestation.id) rejectCredential('attestation.id is not attested.');
  const { id, publicKey, counter } = registrationInfo.credential;
  return {
    credentialId: id,
    publicKey: Buffer.from(publicKey).toString('base64url'),
    signatureCount: counter,
  };
}

/** Returns the authenticator's new signature count. */
export async function verifyAssertion(
  settings: ServerSettings,
  challenge: string,
  assertion: Assertion,
  { credentialId, publicKey, signatureCount }: Passkey,
): Promise<number> {
  const { verifyAuthenticationResponse } = await import('@simplewebauthn/server');
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...createExpectations(settings, challenge),
    response: expandCredential(assertion),
    credential: {
      id: credentialId,
      publicKey: new Uint8Array(Buffer.from(publicKey, 'base64url')),
      counter: signatureCount,
    },
  }).catch(rejectCredential);
  if (!verified) rejectCredential('The signature does not match the stored public key.');
  return authenticationInfo.newCounter;
}
