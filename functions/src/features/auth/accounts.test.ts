import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { createMemberContract, setPasswordContract } from '@domain/auth/contracts';
import { memberCollection, profileCollection } from '@domain/members/member';
import { referralCollection } from '@domain/membership/referral';
import { TERMS_VERSION } from '@domain/membership/terms';
import { deviceTokenCollection } from '@domain/notifications/push';
import { listPasskeysContract } from '@domain/passkeys/contracts';
import { addMilliseconds, MINUTE_MS } from '@domain/time/durations';
import { createAuthServer, createWrongCode, readTokenUid, signInWithPassword } from '@test/server/authServer';
import { expectRefusal } from '@test/server/expectRefusal';

const PASSWORD = ' ferry lilac şemsiye ';
const OTHER_PASSWORD = 'somebody else’s password';

async function setUpApplicant() {
  const server = createAuthServer();
  const email = `${randomUUID()}@example.com`;
  const code = await server.requestCode(email, 'sign_up');
  const createMember = (overrides = {}) =>
    server.callFunction(createMemberContract, null, {
      email,
      code,
      firstName: 'Nehir',
      locale: 'tr',
      hasAcceptedTerms: true,
      hasDeclaredEligibility: true,
      ...overrides,
    });
  return { server, auth: server.dependencies.auth, email, code, createMember };
}

describe('createMember', () => {
  it('creates a pending standard member, whatever else the input claims', async () => {
    const { server, auth, email, createMember } = await setUpApplicant();
    expect((await auth.getUsers([{ email }])).users).toEqual([]);

    const uid = readTokenUid(
      await createMember({ firstName: '  Nehir \n Su ', role: 'admin', tier: 'vip', status: 'active' }),
    );

    expect(await server.readCollection(memberCollection)).toMatchObject([
      {
        id: uid,
        authSubject: uid,
        email,
        firstName: 'Nehir Su',
        role: 'member',
        tier: 'standard',
        status: 'pending',
        locale: 'tr',
        hasPassword: false,
        termsVersion: TERMS_VERSION,
        referralCode: expect.stringMatching(/^[A-Z0-9]{8}$/),
      },
    ]);
    expect(await server.readCollection(profileCollection)).toEqual([]);
    expect(await auth.getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  it.each([
    [{ hasAcceptedTerms: false }, 'terms_required'],
    [{ hasDeclaredEligibility: false }, 'eligibility_required'],
    [{ firstName: ' ' }, 'invalid_input'],
    [{ firstName: 'x'.repeat(51) }, 'invalid_input'],
    [{ code: '123' }, 'incomplete_code'],
    [{ email: 'unproved@example.com' }, 'code_expired'],
  ])('refuses %o', async (overrides, reason) => {
    const { server, createMember } = await setUpApplicant();
    await expectRefusal(createMember(overrides), reason);
    expect(await server.readCollection(memberCollection)).toEqual([]);
  });

  it('keeps the code valid after a wrong guess and after a sign-in attempt', async () => {
    const { server, email, code, createMember } = await setUpApplicant();
    await expectRefusal(createMember({ code: createWrongCode(code) }), 'wrong_code');
    await expectRefusal(server.verifyCode(email, code), 'not_a_member');
    expect(await server.readCollection(memberCollection)).toEqual([]);

    await createMember();
    await expectRefusal(createMember(), 'code_expired');
  });

  it('completes a retry after a failure or a lost response, with one member and one referral', async () => {
    const { server, auth, createMember } = await setUpApplicant();
    const referrer = await server.addMember({ referralCode: 'H7RK29MD' });
    const event = await server.addEvent();
    const input = { requestId: randomUUID(), referralCode: ' h7rk 29md', eventId: event.id };
    vi.spyOn(auth, 'createUser').mockRejectedValueOnce(new Error('Auth is unreachable.'));
    await expect(createMember(input)).rejects.toThrow('Auth is unreachable.');

    const uid = readTokenUid(await createMember(input));

    expect(readTokenUid(await createMember(input))).toBe(uid);
    expect(await server.readCollection(memberCollection)).toHaveLength(2);
    expect(await server.readDocument(memberCollection, uid)).toMatchObject({ referredBy: referrer.id });
    expect(await server.readCollection(referralCollection)).toMatchObject([
      { referrerId: referrer.id, refereeId: uid, source: 'event_link', eventId: event.id },
    ]);
  });

  it('creates one member when a request and its retry overlap', async () => {
    const { server, createMember } = await setUpApplicant();
    const input = { requestId: randomUUID() };
    const grants = await Promise.all([createMember(input), createMember(input)]);
    const [member, ...otherMembers] = await server.readCollection(memberCollection);
    expect(grants.map(readTokenUid)).toEqual([member.id, member.id]);
    expect(otherMembers).toEqual([]);
  });

  it.each(['ZZZZ9999', 'not a code', ''])('ignores the referral code %j', async (referralCode) => {
    const { server, createMember } = await setUpApplicant();
    await createMember({ referralCode });
    expect(await server.readCollection(memberCollection)).toMatchObject([{ referredBy: null }]);
    expect(await server.readCollection(referralCollection)).toEqual([]);
  });

  it.each(['active', 'suspended'])(
    'signs in a member with status %s who applies again, and ignores her own code',
    async (status) => {
      const { server, email, createMember } = await setUpApplicant();
      const { id, referralCode } = await server.addMember({ email, status });
      const membersBefore = await server.readCollection(memberCollection);
      const code = await server.requestCode(email, 'sign_up');

      expect(server.sentMail.at(-1).subject).toBe('You already have a Mimoza account');
      expect(readTokenUid(await createMember({ code, referralCode }))).toBe(id);
      expect(await server.readCollection(memberCollection)).toEqual(membersBefore);
      expect(await server.readCollection(referralCollection)).toEqual([]);
    },
  );
});

describe('an Auth user that holds somebody else’s email', () => {
  it('neither blocks her sign-up nor keeps a working password for the email', async () => {
    const { server, auth, email, createMember } = await setUpApplicant();
    const otherUser = await auth.createUser({ email, password: OTHER_PASSWORD });
    expect(await signInWithPassword(email, OTHER_PASSWORD)).toBe(otherUser.uid);

    const uid = readTokenUid(await createMember());

    expect(uid).not.toBe(otherUser.uid);
    expect(await signInWithPassword(email, OTHER_PASSWORD)).toBeNull();
    await expectRefusal(
      server.callFunction(setPasswordContract, { id: otherUser.uid }, { password: PASSWORD }),
      'not_a_member',
    );
  });

  it('does not block her sign-up by registering during the request', async () => {
    const { auth, email, createMember } = await setUpApplicant();
    const otherUser = await auth.createUser({ email });
    vi.spyOn(auth, 'getUsers').mockResolvedValueOnce({ users: [], notFound: [] });
    expect(readTokenUid(await createMember())).not.toBe(otherUser.uid);
  });

  it('keeps only her own account when she is a member who renamed herself', async () => {
    const { server, auth, email, createMember } = await setUpApplicant();
    const renamedMember = await server.addMember();
    await auth.createUser({ uid: renamedMember.id, email, password: OTHER_PASSWORD });

    expect(readTokenUid(await createMember())).not.toBe(renamedMember.id);
    expect(await signInWithPassword(email, OTHER_PASSWORD)).toBeNull();

    await server.verifyCode(renamedMember.email, await server.requestCode(renamedMember.email));
    expect(await signInWithPassword(renamedMember.email, OTHER_PASSWORD)).toBe(renamedMember.id);
  });
});

describe('setPassword', () => {
  it('sets and changes a pending member’s password, and mails a notice each time', async () => {
    const server = createAuthServer();
    const member = await server.addMember({ status: 'pending' });
    await server.dependencies.auth.createUser({ email: member.email, password: OTHER_PASSWORD });

    await server.callFunction(setPasswordContract, member, { password: 'the first password' });
    expect(await signInWithPassword(member.email, 'the first password')).toBe(member.id);
    const grant = await server.callFunction(setPasswordContract, member, { password: PASSWORD });

    expect(readTokenUid(grant)).toBe(member.id);
    expect(await signInWithPassword(member.email, PASSWORD)).toBe(member.id);
    for (const password of ['the first password', PASSWORD.trim(), OTHER_PASSWORD]) {
      expect(await signInWithPassword(member.email, password)).toBeNull();
    }
    expect(await server.readDocument(memberCollection, member.id)).toMatchObject({ hasPassword: true });
    expect(server.sentMail.map(({ subject }) => subject)).toEqual(
      Array(2).fill('Your account has a new password'),
    );
  });

  it('refuses every earlier session, and accepts the one that it grants', async () => {
    const server = createAuthServer();
    const member = await server.addMember();
    const earlierSession = { signedInAt: addMilliseconds(new Date(), -MINUTE_MS) };
    const { sessionsValidSince } = await server.callFunction(setPasswordContract, member, {
      password: PASSWORD,
    });

    await expectRefusal(
      server.callFunction(listPasskeysContract, member, {}, earlierSession),
      'sign_in_required',
    );
    await expectRefusal(
      server.callFunction(setPasswordContract, member, { password: OTHER_PASSWORD }, earlierSession),
      'sign_in_required',
    );
    expect(sessionsValidSince.getMilliseconds()).toBe(0);
    expect(
      await server.callFunction(listPasskeysContract, member, {}, { signedInAt: sessionsValidSince }),
    ).toEqual({ passkeys: [] });
  });

  it('removes the push tokens of her other devices only', async () => {
    const server = createAuthServer();
    const member = await server.addMember();
    const tokenOwnerIds = { current: member.id, lost: member.id, unrelated: 'another-member' };
    await server.addDocuments(
      deviceTokenCollection,
      Object.entries(tokenOwnerIds).map(([token, memberId]) => ({
        id: token,
        token,
        memberId,
        platform: 'ios' as const,
        updatedAt: new Date(),
      })),
    );

    await server.callFunction(setPasswordContract, member, { password: PASSWORD, pushToken: 'current' });

    expect(await server.readCollection(deviceTokenCollection)).toMatchObject([
      { token: 'current' },
      { token: 'unrelated' },
    ]);
  });

  it('refuses a short or long password, and a sign-in over 10 minutes old', async () => {
    const server = createAuthServer();
    const member = await server.addMember();
    for (const password of ['x'.repeat(9), 'x'.repeat(129)]) {
      await expectRefusal(server.callFunction(setPasswordContract, member, { password }), 'invalid_input');
    }
    const signedInAt = addMilliseconds(new Date(), -11 * MINUTE_MS);
    await expectRefusal(
      server.callFunction(setPasswordContract, member, { password: PASSWORD }, { signedInAt }),
      'recent_sign_in_required',
    );
    expect(await signInWithPassword(member.email, PASSWORD)).toBeNull();
  });
});
