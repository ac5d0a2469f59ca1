import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { describe, expect, it, vi } from 'vitest';

import { seedClub } from '@dev/seed';
import { SAMPLE_EVENTS } from '@dev/seed/events';
import { TEST_LOGINS } from '@dev/testLogins';
import { accountDeletionCollection } from '@domain/account/accountDeletion';
import {
  deleteAccountContract,
  deleteMemberContract,
  exportAccountDataContract,
} from '@domain/account/contracts';
import { auditCollection } from '@domain/audit/auditEntry';
import { eventCollection } from '@domain/events/event';
import { memberCollection } from '@domain/members/member';
import { setMemberStatusContract } from '@domain/membership/contracts';
import { referralCollection } from '@domain/membership/referral';
import { updateProfileContract } from '@domain/profile/contracts';
import { orderCollection } from '@domain/ticketing/order';
import { HOUR_MS } from '@domain/time/durations';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';

import { deleteAccount } from './deleteAccount';
import { finishAccountDeletions } from './finishAccountDeletions';

/** The paths of the documents, in every collection and subcollection, that contain one of `texts`. */
async function findDocumentPaths(
  firestore: Firestore,
  texts: string[],
  parent: Firestore | DocumentReference = firestore,
) {
  const paths: string[] = [];
  for (const collection of await parent.listCollections()) {
    for (const document of (await collection.get()).docs) {
      const json = JSON.stringify(document.data());
      if (texts.some((text) => json.includes(text))) paths.push(document.ref.path);
    }
    const references = await collection.listDocuments();
    paths.push(
      ...(await Promise.all(references.map((child) => findDocumentPaths(firestore, texts, child)))).flat(),
    );
  }
  return paths;
}

describe('exportAccountData', () => {
  it('gives a section from each feature, without anyone else’s email address', async () => {
    const server = createTestServer();
    await seedClub(server.dependencies);
    const { json } = await server.callFunction(exportAccountDataContract, TEST_LOGINS.standard, {});

    const accountData = JSON.parse(json);
    expect(accountData.member).toMatchObject(TEST_LOGINS.standard);
    expect(accountData.referrals).toHaveLength(4);
    for (const sectionName of ['tickets', 'orders', 'messages'])
      expect(accountData[sectionName]).not.toHaveLength(0);
    const { docs } = await server.firestore.collection('members').get();
    expect(docs.map((member) => member.get('email')).filter((email) => json.includes(email))).toEqual([
      TEST_LOGINS.standard.email,
    ]);
    expect(json).not.toContain('searchTokens');
  });

  it('allows five exports an hour', async () => {
    const server = createTestServer();
    const member = await server.addMember();
    for (let index = 0; index < 5; index += 1)
      await server.callFunction(exportAccountDataContract, member, {});
    await expectRefusal(server.callFunction(exportAccountDataContract, member, {}), 'rate_limited');
  });
});

describe('deleteAccount', () => {
  it.each(['standard', 'vip', 'suspended'] as const)(
    'leaves neither the email nor the name of the %s login anywhere',
    async (loginName) => {
      const server = createTestServer();
      const login = TEST_LOGINS[loginName];
      const personalTexts = [login.email, login.firstName];
      await seedClub(server.dependencies);
      expect(await findDocumentPaths(server.firestore, personalTexts)).toContain(`members/${login.id}`);
      expect((await server.callFunction(exportAccountDataContract, login, {})).json).toContain(login.email);

      await server.callFunction(deleteAccountContract, login, {});

      expect(await findDocumentPaths(server.firestore, personalTexts)).toEqual([]);
      await expect(server.dependencies.auth.getUser(login.id)).rejects.toMatchObject({
        code: 'auth/user-not-found',
      });
      expect(server.sentMail.filter(({ to }) => to === login.email)).toMatchObject([
        { subject: 'Your Mimoza account is deleted' },
      ]);
    },
  );

  it('releases her seats and keeps her orders, and the final pass changes neither again', async () => {
    const server = createTestServer();
    await seedClub(server.dependencies);
    const readCounts = async () => ({
      seatCount: (await server.readDocument(eventCollection, SAMPLE_EVENTS.breakfast.id))!.confirmedSeatCount,
      orderCount: (await server.readCollection(orderCollection)).length,
    });
    const { seatCount, orderCount } = await readCounts();

    await server.callFunction(deleteAccountContract, TEST_LOGINS.standard, {});
    server.advanceClock(HOUR_MS);
    await server.runJob('finishAccountDeletions');

    expect(await readCounts()).toEqual({ seatCount: seatCount - 1, orderCount });
    expect(await server.readCollection(accountDeletionCollection)).toEqual([]);
  });

  it('needs a recent sign-in', async () => {
    const server = createTestServer();
    const member = await server.addMember();
    const signedInAt = new Date(Date.now() - HOUR_MS);
    await expectRefusal(
      server.callFunction(deleteAccountContract, member, {}, { signedInAt }),
      'recent_sign_in_required',
    );
    expect(await server.readDocument(memberCollection, member.id)).toBeDefined();
  });

  it('refuses her requests while an erasure is incomplete, and repeats it until it succeeds', async () => {
    const server = createTestServer();
    const member = await server.addMember();
    const error = new Error('Firestore is unavailable.');
    const failingErasure = vi
      .fn()
      .mockRejectedValueOnce(error)
      .mockRejectedValueOnce(error)
      .mockResolvedValue(undefined);
    const laterErasure = vi.fn().mockResolvedValue(undefined);
    const features = [{ eraseMemberData: failingErasure }, { eraseMemberData: laterErasure }];
    const context = {
      ...server.dependencies,
      caller: member,
      signedInAt: new Date(),
      ipAddress: '127.0.0.1',
    };

    await deleteAccount(context, features, member.id);
    expect(laterErasure).toHaveBeenCalledOnce();
    await expectRefusal(
      server.callFunction(updateProfileContract, member, { firstName: 'Ada' }),
      'not_a_member',
    );

    server.advanceClock(HOUR_MS);
    await finishAccountDeletions(server.dependencies, features);
    expect(await server.readCollection(accountDeletionCollection)).toHaveLength(1);
    await finishAccountDeletions(server.dependencies, features);
    expect(failingErasure).toHaveBeenLastCalledWith(
      expect.anything(),
      expect.objectContaining({ email: member.email }),
    );
    expect(await server.readCollection(accountDeletionCollection)).toEqual([]);
  });

  it('erases what a request in flight wrote after the first pass', async () => {
    const server = createTestServer();
    const member = await server.addMember();
    await server.callFunction(deleteAccountContract, member, {});
    await server.addDocuments(referralCollection, [
      {
        id: 'late',
        refereeId: 'late',
        referrerId: member.id,
        source: 'code',
        eventId: null,
        createdAt: new Date(),
        creditedAt: null,
      },
    ]);

    server.advanceClock(HOUR_MS);
    await server.runJob('finishAccountDeletions');
    expect(await server.readCollection(referralCollection)).toEqual([]);
  });
});

describe('deleteMember', () => {
  it('is for admins, and leaves an audit trail without the reasons that named her', async () => {
    const server = createTestServer();
    const admin = await server.addMember({ role: 'admin' });
    const member = await server.addMember({ firstName: 'Ada' });
    await expectRefusal(
      server.callFunction(deleteMemberContract, member, { memberId: admin.id }),
      'admin_required',
    );

    await server.callFunction(setMemberStatusContract, admin, {
      memberIds: [member.id],
      status: 'suspended',
      reason: 'Ada sent spam.',
    });
    await server.callFunction(deleteMemberContract, admin, { memberId: member.id });

    expect(await findDocumentPaths(server.firestore, ['Ada sent', member.email])).toEqual([]);
    const auditEntries = await server.readCollection(auditCollection);
    expect(auditEntries.map(({ action }) => action).sort()).toEqual(['member_deleted', 'member_suspended']);
  });
});
