import { randomUUID } from 'node:crypto';

import { backOff } from 'exponential-backoff';
import { describe, expect, it, vi } from 'vitest';

import {
  redeemRecoveryLinkContract,
  requestEmailCodeContract,
  requestRecoveryContract,
} from '@domain/auth/contracts';
import { emailCodeCollection } from '@domain/auth/emailCode';
import { DAY_MS, MINUTE_MS } from '@domain/time/durations';
import { deriveDocumentId } from '@server/lib/crypto';
import { createAuthServer, createWrongCode, readTokenUid } from '@test/server/authServer';
import { expectRefusal } from '@test/server/expectRefusal';

async function setUpMember(overrides = {}) {
  const server = createAuthServer();
  const member = await server.addMember(overrides);
  return { server, member, email: member.email };
}

function readOutcome(call: Promise<unknown>) {
  return call.catch(({ code, message, details }) => ({ code, message, details }));
}

describe('emailed codes', () => {
  it.each(['active', 'pending', 'suspended'])('signs in a member with status %s, once', async (status) => {
    const { server, member, email } = await setUpMember({ status });
    const code = await server.requestCode(` ${email.toUpperCase()} `);

    expect(readTokenUid(await server.verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`))).toBe(
      member.id,
    );
    await expectRefusal(server.verifyCode(email, code), 'code_expired');
  });

  it('mails the member in her own language and keeps the code out of the subject', async () => {
    const { server, email } = await setUpMember({ locale: 'tr' });
    const code = await server.requestCode(email);
    expect(server.sentMail).toMatchObject([
      { to: email, subject: 'Mimoza giriş kodun', html: expect.stringContaining(code) },
    ]);
  });

  it('stores neither the code nor the email, and depends on the server secret', async () => {
    const { server, email } = await setUpMember();
    const code = await server.requestCode(email);
    const storedText = JSON.stringify((await server.firestore.collection('emailCodes').get()).docs[0].data());
    expect(storedText).not.toContain(`"${code}"`);
    expect(storedText).not.toContain(email);

    server.dependencies.settings.emailCodeSecret = 'another-secret';
    await expectRefusal(server.verifyCode(email, code), 'code_expired');
  });

  it('repeats a redemption only for the same requestId and code', async () => {
    const { server, member, email } = await setUpMember();
    const [code, requestId] = [await server.requestCode(email), randomUUID()];
    await server.verifyCode(email, code, requestId);

    expect(readTokenUid(await server.verifyCode(email, code, requestId))).toBe(member.id);
    await expectRefusal(server.verifyCode(email, code, randomUUID()), 'code_expired');
    await expectRefusal(server.verifyCode(email, createWrongCode(code), requestId), 'wrong_code');
  });

  it('refuses a code after 10 minutes', async () => {
    const { server, email } = await setUpMember();
    const code = await server.requestCode(email);
    server.advanceClock(10 * MINUTE_MS);
    await expectRefusal(server.verifyCode(email, code), 'code_expired');
  });

  it('refuses a code for another email', async () => {
    const { server, email } = await setUpMember();
    const otherMember = await server.addMember();
    await expectRefusal(
      server.verifyCode(otherMember.email, await server.requestCode(email)),
      'code_expired',
    );
  });

  it('accepts the fifth attempt', async () => {
    const { server, member, email } = await setUpMember();
    const code = await server.requestCode(email);
    for (const remainingCount of [4, 3, 2, 1]) {
      await expect(server.verifyCode(email, createWrongCode(code))).rejects.toMatchObject({
        details: { reason: 'wrong_code', values: { remainingCount } },
      });
    }
    expect(readTokenUid(await server.verifyCode(email, code))).toBe(member.id);
  });

  it('refuses a sixth attempt with the right code, until she requests another', async () => {
    const { server, member, email } = await setUpMember();
    const code = await server.requestCode(email);
    for (let index = 0; index < 5; index += 1)
      await readOutcome(server.verifyCode(email, createWrongCode(code)));

    await expectRefusal(server.verifyCode(email, code), 'code_attempts_exhausted');
    expect(readTokenUid(await server.verifyCode(email, await server.requestCode(email)))).toBe(member.id);
  });

  it('evaluates only five of 20 parallel guesses', async () => {
    const { server, email } = await setUpMember();
    const code = await server.requestCode(email);
    const reasons = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        backOff(() => server.verifyCode(email, createWrongCode(code, index + 1)), {
          jitter: 'full',
          retry: (error) => error.code === 'aborted',
        }).catch((error) => error.details?.reason),
      ),
    );

    expect(reasons.filter((reason) => reason === 'wrong_code')).toHaveLength(4);
    expect(reasons.filter((reason) => reason === 'code_attempts_exhausted')).toHaveLength(16);
    expect(await server.readCollection(emailCodeCollection)).toMatchObject([{ failedAttemptCount: 5 }]);
    await expectRefusal(server.verifyCode(email, code), 'code_attempts_exhausted');
  });
});

describe('rate limits', () => {
  it('allows an email 5 codes in 15 minutes and 15 in a day, whatever their purpose', async () => {
    const { server, email } = await setUpMember();
    for (let windowIndex = 0; windowIndex < 3; windowIndex += 1) {
      for (let index = 0; index < 5; index += 1) await server.requestCode(email);
      await expectRefusal(
        server.callFunction(requestRecoveryContract, null, { email, locale: 'en' }),
        'rate_limited',
      );
      server.advanceClock(15 * MINUTE_MS);
    }
    await expectRefusal(server.requestCode(email, 'sign_up'), 'rate_limited');
    expect(server.sentMail).toHaveLength(15);

    server.advanceClock(DAY_MS);
    expect(await server.requestCode(email)).toHaveLength(6);
  });

  it('allows an IP address 300 codes in an hour', async () => {
    const server = createAuthServer();
    const requestFrom = (ipAddress: string) =>
      server.callFunction(
        requestEmailCodeContract,
        null,
        { email: `${randomUUID()}@example.com`, locale: 'en', purpose: 'sign_up' },
        { ipAddress },
      );
    await requestFrom('192.0.2.1');
    await server.firestore
      .doc(`rateLimits/${deriveDocumentId('emailCodePerIpAddress', '192.0.2.1')}`)
      .update({ requestCount: 299 });

    await requestFrom('192.0.2.1');
    await expectRefusal(requestFrom('192.0.2.1'), 'rate_limited');
    expect(await requestFrom('192.0.2.2')).toEqual({});
  });
});

describe('account enumeration', () => {
  it.each([
    ['sign_in', requestEmailCodeContract],
    ['sign_up', requestEmailCodeContract],
    ['recovery', requestRecoveryContract],
  ])('answers a known and an unknown email alike for %s', async (purpose, contract) => {
    const { server, email: knownEmail } = await setUpMember();
    async function recordOutcomes(email: string) {
      const requestMail = () =>
        readOutcome(server.callFunction(contract, null, { email, locale: 'en', purpose }));
      const outcomes = [await readOutcome(server.verifyCode(email, '000000')), await requestMail()];
      const wrongCode = createWrongCode(server.readLastCode() ?? '000000');
      for (let index = 0; index < 6; index += 1)
        outcomes.push(await readOutcome(server.verifyCode(email, wrongCode)));
      vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
      return [...outcomes, await requestMail()];
    }

    const knownOutcomes = await recordOutcomes(knownEmail);
    expect(await recordOutcomes('unknown@example.com')).toEqual(knownOutcomes);
    expect(knownOutcomes.at(-1)).toMatchObject({ details: { reason: 'mail_unavailable' } });
  });

  it('tells only the mailbox that it has no account', async () => {
    const server = createAuthServer();
    await server.callFunction(requestRecoveryContract, null, { email: 'unknown@example.com', locale: 'en' });
    expect(server.sentMail).toMatchObject([{ subject: 'No Mimoza account uses this email' }]);
    expect(server.sentMail[0].text).not.toMatch(/\d{6}|recover#/);
  });

  it('keeps the previous code valid when a resend fails', async () => {
    const { server, member, email } = await setUpMember();
    const code = await server.requestCode(email);
    vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValue(new Error('ECONNREFUSED'));
    await expectRefusal(server.requestCode(email), 'mail_unavailable');
    expect(readTokenUid(await server.verifyCode(email, code))).toBe(member.id);
  });
});

describe('recovery', () => {
  async function setUpRecovery() {
    const { server, member, email } = await setUpMember();
    await server.callFunction(requestRecoveryContract, null, { email, locale: 'en' });
    const [, token] = /\/recover#(\w{64})$/m.exec(server.sentMail[0].text);
    const redeemLink = (input = {}) =>
      server.callFunction(redeemRecoveryLinkContract, null, { token, ...input });
    return { server, member, email, code: server.readLastCode(), redeemLink };
  }

  it('redeems the link once, which also uses up the code', async () => {
    const { server, member, email, code, redeemLink } = await setUpRecovery();
    const requestId = randomUUID();
    expect(readTokenUid(await redeemLink({ requestId }))).toBe(member.id);
    expect(readTokenUid(await redeemLink({ requestId }))).toBe(member.id);

    await expectRefusal(redeemLink(), 'recovery_link_expired');
    await expectRefusal(server.verifyCode(email, code), 'code_expired');
  });

  it.each([
    ['its code was used', ({ server, email, code }) => server.verifyCode(email, code)],
    ['10 minutes', ({ server }) => server.advanceClock(10 * MINUTE_MS)],
    ['a newer request', ({ server, email }) => server.requestCode(email)],
  ])('refuses the link after %s', async (_, invalidateLink) => {
    const recovery = await setUpRecovery();
    await invalidateLink(recovery);
    await expectRefusal(recovery.redeemLink(), 'recovery_link_expired');
  });

  it('keeps the link valid after wrong guesses at the code and the token', async () => {
    const { server, member, email, code, redeemLink } = await setUpRecovery();
    for (let index = 0; index < 5; index += 1)
      await readOutcome(server.verifyCode(email, createWrongCode(code)));
    await expectRefusal(redeemLink({ token: code }), 'recovery_link_expired');
    expect(readTokenUid(await redeemLink())).toBe(member.id);
  });
});
