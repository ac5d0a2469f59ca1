import { describe, expect, it } from 'vitest';

import {
  finishPasskeyRegistrationContract,
  finishPasskeySignInContract,
  listPasskeysContract,
  removePasskeyContract,
  renamePasskeyContract,
  startPasskeyRegistrationContract,
  startPasskeySignInContract,
} from '@domain/passkeys/contracts';
import { passkeyCollection } from '@domain/passkeys/passkey';
import { addMilliseconds, MINUTE_MS } from '@domain/time/durations';
import { readTokenUid } from '@test/server/authServer';
import { expectRefusal } from '@test/server/expectRefusal';
import { createSoftwareAuthenticator, type CeremonyOptions } from '@test/server/softwareAuthenticator';
import { createTestServer } from '@test/server/testServer';

import { passkeysFeature } from '.';

function createAndroidOrigin(fingerprintByte: number) {
  return `android:apk-key-hash:${Buffer.alloc(32, fingerprintByte).toString('base64url')}`;
}

async function setUpMember(server = createTestServer()) {
  const member = await server.addMember();
  const defaultAuthenticator = createSoftwareAuthenticator();
  async function startRegistration(options?: CeremonyOptions, authenticator = defaultAuthenticator) {
    const { challenge } = await server.callFunction(startPasskeyRegistrationContract, member, {});
    return {
      challenge,
      name: 'iPhone <b>',
      attestation: authenticator.createAttestation(challenge, options),
    };
  }
  async function startSignIn(options?: CeremonyOptions, authenticator = defaultAuthenticator) {
    const { challenge } = await server.callFunction(startPasskeySignInContract, null, {});
    return { challenge, assertion: authenticator.createAssertion(challenge, options) };
  }
  return {
    server,
    member,
    authenticator: defaultAuthenticator,
    startRegistration,
    startSignIn,
    finishRegistration: (input) => server.callFunction(finishPasskeyRegistrationContract, member, input),
    finishSignIn: (input) => server.callFunction(finishPasskeySignInContract, null, input),
    listPasskeys: async () => (await server.callFunction(listPasskeysContract, member, {})).passkeys,
  };
}

async function setUpPasskey(server?) {
  const fixture = await setUpMember(server);
  return { ...fixture, ...(await fixture.finishRegistration(await fixture.startRegistration())) };
}

const REJECTED_CEREMONIES: CeremonyOptions[] = [
  { origin: 'https://other.example' },
  { origin: createAndroidOrigin(0xcd) },
  { rpId: 'other.example' },
  { isUserVerified: false },
];

describe('passkey registration', () => {
  it('asks for a discoverable, verified credential that the device does not have yet', async () => {
    const { server, member, authenticator } = await setUpPasskey();
    expect(await server.callFunction(startPasskeyRegistrationContract, member, {})).toMatchObject({
      rp: { id: 'localhost' },
      user: { name: member.email },
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      excludeCredentials: [{ id: authenticator.credentialId.toString('base64url') }],
    });
  });

  it('stores one passkey and mails one escaped notice when the request is repeated', async () => {
    const { server, member, startRegistration, finishRegistration, listPasskeys } = await setUpMember();
    const input = await startRegistration();
    expect(await finishRegistration(input)).toEqual(await finishRegistration(input));

    expect(await listPasskeys()).toMatchObject([{ name: 'iPhone <b>', lastUsedAt: null }]);
    expect(server.sentMail).toMatchObject([
      {
        to: member.email,
        subject: 'A passkey was added to your account',
        html: expect.stringContaining('iPhone &lt;b&gt;'),
      },
    ]);
  });

  it('needs a recent sign-in', async () => {
    const { server, member } = await setUpMember();
    const signedInAt = addMilliseconds(new Date(), -11 * MINUTE_MS);
    await expectRefusal(
      server.callFunction(startPasskeyRegistrationContract, member, {}, { signedInAt }),
      'recent_sign_in_required',
    );
  });

  it('refuses a sign-in challenge and another member’s challenge', async () => {
    const { server, authenticator, startSignIn, finishRegistration } = await setUpMember();
    for (const { challenge } of [
      await startSignIn(),
      await (await setUpMember(server)).startRegistration(),
    ]) {
      const attestation = authenticator.createAttestation(challenge);
      await expectRefusal(
        finishRegistration({ challenge, attestation, name: 'iPhone' }),
        'passkey_challenge_expired',
      );
    }
  });

  it.each([...REJECTED_CEREMONIES, { attestationFormat: 'android-key' }])('refuses %o', async (options) => {
    const { startRegistration, finishRegistration, listPasskeys } = await setUpMember();
    await expectRefusal(finishRegistration(await startRegistration(options)), 'passkey_rejected');
    expect(await listPasskeys()).toEqual([]);
  });

  it('refuses a malformed attestation', async () => {
    const { startRegistration, finishRegistration } = await setUpMember();
    const input = await startRegistration();
    input.attestation.response.attestationObject = 'AAAA';
    await expectRefusal(finishRegistration(input), 'passkey_rejected');
  });

  it('does not replace another member’s passkey that has the same credential id', async () => {
    const { server, member, authenticator, startSignIn, finishSignIn } = await setUpPasskey();
    const other = await setUpMember(server);
    const input = await other.startRegistration({}, createSoftwareAuthenticator(authenticator.credentialId));

    await expectRefusal(other.finishRegistration(input), 'owner_required');
    expect(readTokenUid(await finishSignIn(await startSignIn()))).toBe(member.id);
  });

  it('refuses an eleventh passkey', async () => {
    const { startRegistration, finishRegistration } = await setUpMember();
    const earlyInput = await startRegistration();
    for (let index = 0; index < 10; index += 1) {
      await finishRegistration(await startRegistration({}, createSoftwareAuthenticator()));
    }
    await expectRefusal(startRegistration(), 'passkey_limit_reached');
    await expectRefusal(finishRegistration(earlyInput), 'passkey_limit_reached');
  });
});

describe('passkey sign-in', () => {
  it.each([
    ['web', undefined],
    ['iOS', 'https://localhost'],
    ['configured Android', createAndroidOrigin(0xab)],
  ])('accepts the %s origin', async (_, origin) => {
    const { member, startRegistration, finishRegistration, startSignIn, finishSignIn, listPasskeys } =
      await setUpMember();
    await finishRegistration(await startRegistration({ origin }));

    expect(readTokenUid(await finishSignIn(await startSignIn({ origin })))).toBe(member.id);
    expect(await listPasskeys()).toMatchObject([{ lastUsedAt: expect.any(Date) }]);
  });

  it.each(REJECTED_CEREMONIES)('refuses %o, and uses up the challenge', async (options) => {
    const { authenticator, startSignIn, finishSignIn } = await setUpPasskey();
    const { challenge, assertion } = await startSignIn(options);
    await expectRefusal(finishSignIn({ challenge, assertion }), 'passkey_rejected');
    await expectRefusal(
      finishSignIn({ challenge, assertion: authenticator.createAssertion(challenge) }),
      'passkey_challenge_expired',
    );
  });

  it('refuses a replayed assertion, also under a new challenge', async () => {
    const { startSignIn, finishSignIn } = await setUpPasskey();
    const input = await startSignIn();
    await finishSignIn(input);

    await expectRefusal(finishSignIn(input), 'passkey_challenge_expired');
    await expectRefusal(
      finishSignIn({ ...input, challenge: (await startSignIn()).challenge }),
      'passkey_rejected',
    );
  });

  it('refuses a challenge after 5 minutes', async () => {
    const { server, startSignIn, finishSignIn } = await setUpPasskey();
    const input = await startSignIn();
    server.advanceClock(5 * MINUTE_MS);
    await expectRefusal(finishSignIn(input), 'passkey_challenge_expired');
  });

  it('refuses another key’s signature', async () => {
    const { authenticator, startSignIn, finishSignIn } = await setUpPasskey();
    const input = await startSignIn({}, createSoftwareAuthenticator(authenticator.credentialId));
    await expectRefusal(finishSignIn(input), 'passkey_rejected');
  });

  it('refuses a signature count that did not increase', async () => {
    const { startSignIn, finishSignIn } = await setUpPasskey();
    await finishSignIn(await startSignIn({ signatureCount: 7 }));
    await expectRefusal(finishSignIn(await startSignIn({ signatureCount: 7 })), 'passkey_rejected');
  });

  it('refuses a removed passkey', async () => {
    const { server, member, passkeyId, startSignIn, finishSignIn } = await setUpPasskey();
    await server.callFunction(removePasskeyContract, member, { passkeyId });
    expect(await server.callFunction(removePasskeyContract, member, { passkeyId })).toEqual({});
    await expectRefusal(finishSignIn(await startSignIn()), 'passkey_not_found');
  });
});

describe('passkey management', () => {
  it('lets only the owner rename or remove a passkey', async () => {
    const { server, member, passkeyId, listPasskeys } = await setUpPasskey();
    const admin = await server.addMember({ role: 'admin' });
    await server.callFunction(renamePasskeyContract, member, { passkeyId, name: '  Work  phone ' });

    await expectRefusal(
      server.callFunction(renamePasskeyContract, admin, { passkeyId, name: 'Mine' }),
      'owner_required',
    );
    await expectRefusal(server.callFunction(removePasskeyContract, admin, { passkeyId }), 'owner_required');
    await expectRefusal(
      server.callFunction(renamePasskeyContract, member, { passkeyId: 'missing', name: 'Old' }),
      'passkey_not_found',
    );
    expect(await listPasskeys()).toMatchObject([{ name: 'Work phone' }]);
  });

  it('exports and erases only the member’s own passkeys', async () => {
    const { server, member, passkeyId } = await setUpPasskey();
    const other = await setUpPasskey(server);

    expect(await passkeysFeature.exportMemberData(server.dependencies, member)).toEqual({
      passkeys: [{ id: passkeyId, name: 'iPhone <b>', createdAt: expect.any(String), lastUsedAt: null }],
    });
    await passkeysFeature.eraseMemberData(server.dependencies, member);
    expect(await server.readCollection(passkeyCollection)).toMatchObject([{ memberId: other.member.id }]);
  });
});
