import { describe, expect, it } from 'vitest';

import { auditCollection } from '@domain/audit/auditEntry';
import { deleteAccountContract } from '@domain/account/contracts';
import { memberCollection, profileCollection, type Member } from '@domain/members/member';
import { setMemberRoleContract, setMemberStatusContract } from '@domain/membership/contracts';
import { referralCollection } from '@domain/membership/referral';
import { raffleCollection, raffleSchema } from '@domain/raffles/raffle';
import { raffleEntryCollection } from '@domain/raffles/raffleEntry';
import { addMilliseconds, DAY_MS } from '@domain/time/durations';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';

import { recordReferral } from './recordReferral';

async function setUpClub() {
  const server = createTestServer();
  const admin = await server.addMember({ role: 'admin' });
  return {
    server,
    admin,
    readMember: ({ id }: Member) => server.readDocument(memberCollection, id),
    setStatus: (members: { id: string }[], status: 'active' | 'suspended', options = {}) =>
      server.callFunction(setMemberStatusContract, admin, {
        memberIds: members.map(({ id }) => id),
        status,
        ...options,
      }),
    readAuditActions: async () =>
      (await server.readCollection(auditCollection))
        .sort((left, right) => +left.createdAt - +right.createdAt)
        .map(({ action }) => action),
    referMember: (
      referee: Pick<Member, 'id' | 'email'>,
      referralCode: string | null,
      eventId: string | null = null,
    ) =>
      server.firestore.runTransaction(async (transaction) => {
        const request = { refereeId: referee.id, refereeEmail: referee.email, referralCode, eventId };
        const { referredBy, commitReferral } = await recordReferral(
          server.dependencies,
          transaction,
          request,
        );
        commitReferral();
        return referredBy;
      }),
  };
}

describe('setMemberStatus', () => {
  it('approves in bulk, skips a missing id, and mails each member once in her language', async () => {
    const { server, setStatus, readMember, readAuditActions } = await setUpClub();
    const english = await server.addMember({ status: 'pending' });
    const turkish = await server.addMember({ status: 'pending', locale: 'tr' });

    expect(await setStatus([english, turkish, english, { id: 'missing' }], 'active')).toEqual({
      changedCount: 2,
    });
    expect(await setStatus([english, turkish], 'active')).toEqual({ changedCount: 0 });

    expect(await readMember(turkish)).toMatchObject({ status: 'active', activatedAt: expect.any(Date) });
    expect(await server.readDocument(profileCollection, english.id)).toBeDefined();
    expect(await readAuditActions()).toEqual(['member_approved', 'member_approved']);
    expect(server.sentMail.map(({ to, subject }) => [subject, to]).sort()).toEqual([
      ['Mimoza’ya hoş geldin', turkish.email],
      ['Welcome to Mimoza', english.email],
    ]);
  });

  it('declines without publishing a profile, and escapes the reason in the mail', async () => {
    const { server, setStatus, readMember, readAuditActions } = await setUpClub();
    const applicant = await server.addMember({ status: 'pending' });
    await setStatus([applicant], 'suspended', { reason: ' <b>Duplicate</b> ' });

    expect(await readMember(applicant)).toMatchObject({
      status: 'suspended',
      statusReason: '<b>Duplicate</b>',
      activatedAt: null,
    });
    expect(await server.readDocument(profileCollection, applicant.id)).toBeUndefined();
    expect(await readAuditActions()).toEqual(['member_declined']);
    expect(server.sentMail[0].html).toContain('Reason: &lt;b&gt;Duplicate&lt;/b&gt;');
  });

  it('does not suspend a member whom another admin approved first', async () => {
    const { server, setStatus, readMember } = await setUpClub();
    const member = await server.addMember();
    expect(await setStatus([member], 'suspended', { expectedStatus: 'pending' })).toEqual({
      changedCount: 0,
    });
    expect(await readMember(member)).toMatchObject({ status: 'active' });
  });

  it('approves although the mail server is down', async () => {
    const { server, setStatus } = await setUpClub();
    server.dependencies.mailer.sendMail = () => Promise.reject(new Error('SMTP connection refused.'));
    expect(await setStatus([await server.addMember({ status: 'pending' })], 'active')).toEqual({
      changedCount: 1,
    });
  });

  it.each([
    [{ memberIds: [] }, 'invalid_input'],
    [{ memberIds: Array.from({ length: 101 }, (_, index) => `member-${index}`) }, 'invalid_input'],
    [{ status: 'pending' }, 'invalid_input'],
    [{ reason: 'x'.repeat(501) }, 'invalid_input'],
    [{ memberIds: ['missing'] }, 'member_not_found'],
  ] as const)('refuses invalid request %#', async (options, reason) => {
    const { server, setStatus } = await setUpClub();
    await expectRefusal(setStatus([await server.addMember()], 'suspended', options), reason);
  });
});

describe('referrals', () => {
  it('credits the referral and enters the welcome raffle at first activation, and not at reinstatement', async () => {
    const { server, setStatus, readMember, readAuditActions, referMember } = await setUpClub();
    const addWelcomeRaffle = (id: string) =>
      server.addDocuments(raffleCollection, [
        raffleSchema.parse({
          id,
          kind: 'welcome',
          title: 'Welcome',
          prize: 'A book',
          closesAt: addMilliseconds(new Date(), DAY_MS),
          maxEntriesPerMember: 1,
          vipOnly: false,
          status: 'open',
        }),
      ]);
    const referrer = await server.addMember();
    const referee = await server.addMember({ status: 'pending' });
    await addWelcomeRaffle('first');
    expect(await referMember(referee, referrer.referralCode, 'gala')).toBe(referrer.id);

    await setStatus([referee], 'suspended');
    expect(await readMember(referrer)).toMatchObject({ referralCount: 0 });
    await setStatus([referee], 'active');
    await addWelcomeRaffle('second');
    await setStatus([referee], 'suspended', { reason: 'Spam' });
    expect(await server.readDocument(profileCollection, referee.id)).toMatchObject({ searchTokens: [] });
    await setStatus([referee], 'active');

    expect(await readMember(referrer)).toMatchObject({ referralCount: 1 });
    expect(await readMember(referee)).toMatchObject({ status: 'active', statusReason: null });
    expect(await server.readCollection(referralCollection)).toMatchObject([
      { source: 'event_link', eventId: 'gala', creditedAt: expect.any(Date) },
    ]);
    expect(await server.readCollection(raffleEntryCollection)).toMatchObject([{ raffleId: 'first' }]);
    expect(await readAuditActions()).toEqual([
      'member_declined',
      'member_approved',
      'member_suspended',
      'member_reinstated',
    ]);
  });

  it('credits once when two approvals arrive together', async () => {
    const { server, setStatus, readMember, referMember } = await setUpClub();
    const referrer = await server.addMember();
    const referee = await server.addMember({ status: 'pending' });
    await referMember(referee, referrer.referralCode);
    await Promise.all([setStatus([referee], 'active'), setStatus([referee], 'active')]);

    expect(await readMember(referrer)).toMatchObject({ referralCount: 1 });
    expect(server.sentMail).toHaveLength(1);
  });

  it('ignores a self-referral, an unknown code and a suspended member’s code', async () => {
    const { server, referMember } = await setUpClub();
    const member = await server.addMember();
    const suspendedMember = await server.addMember({ status: 'suspended' });

    expect(await referMember(member, member.referralCode)).toBeNull();
    expect(await referMember({ id: 'new', email: member.email }, member.referralCode)).toBeNull();
    expect(await referMember(member, 'UNKNOWN1')).toBeNull();
    expect(await referMember(member, suspendedMember.referralCode)).toBeNull();
    expect(await server.readCollection(referralCollection)).toEqual([]);
  });
});

describe('setMemberRole', () => {
  it('grants and removes the role, and audits only real changes', async () => {
    const { server, admin, readMember, readAuditActions } = await setUpClub();
    const member = await server.addMember();
    await server.callFunction(setMemberRoleContract, admin, { memberId: member.id, role: 'admin' });
    await server.callFunction(setMemberRoleContract, admin, { memberId: member.id, role: 'admin' });
    await server.callFunction(setMemberRoleContract, member, { memberId: admin.id, role: 'member' });

    expect(await readMember(admin)).toMatchObject({ role: 'member' });
    expect(await readAuditActions()).toEqual(['admin_granted', 'admin_removed']);
    await expectRefusal(
      server.callFunction(setMemberRoleContract, admin, { memberId: admin.id, role: 'admin' }),
      'admin_required',
    );
  });

  it('refuses to promote a pending member', async () => {
    const { server, admin } = await setUpClub();
    const { id } = await server.addMember({ status: 'pending' });
    await expectRefusal(
      server.callFunction(setMemberRoleContract, admin, { memberId: id, role: 'admin' }),
      'admin_must_be_active',
    );
  });
});

describe('the last admin', () => {
  it('cannot be demoted, suspended or deleted, and a suspended admin does not replace her', async () => {
    const { server, admin, setStatus } = await setUpClub();
    await server.addMember({ role: 'admin', status: 'suspended' });

    await expectRefusal(
      server.callFunction(setMemberRoleContract, admin, { memberId: admin.id, role: 'member' }),
      'last_admin',
    );
    await expectRefusal(setStatus([admin], 'suspended'), 'last_admin');
    await expectRefusal(server.callFunction(deleteAccountContract, admin, {}), 'last_admin');
  });

  it('refuses a bulk suspension of all admins before it changes anyone', async () => {
    const { server, admin, setStatus, readAuditActions } = await setUpClub();
    const members = [await server.addMember(), await server.addMember({ role: 'admin' }), admin];
    await expectRefusal(setStatus(members, 'suspended'), 'last_admin');
    expect(await readAuditActions()).toEqual([]);
  });

  it('remains when three admins step down in different ways at once', async () => {
    const { server, admin, setStatus } = await setUpClub();
    const secondAdmin = await server.addMember({ role: 'admin' });
    const thirdAdmin = await server.addMember({ role: 'admin' });
    const results = await Promise.allSettled([
      setStatus([admin], 'suspended'),
      server.callFunction(setMemberRoleContract, secondAdmin, { memberId: secondAdmin.id, role: 'member' }),
      server.callFunction(deleteAccountContract, thirdAdmin, {}),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { details: { reason: 'last_admin' } } },
    ]);
    const members = await server.readCollection(memberCollection);
    expect(members.filter(({ role, status }) => role === 'admin' && status === 'active')).toHaveLength(1);
  });
});
