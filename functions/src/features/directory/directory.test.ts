import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildBusiness } from '@dev/seed/listingFactories';
import { auditCollection } from '@domain/audit/auditEntry';
import { businessCollection, type Business } from '@domain/directory/business';
import {
  approveBusinessContract,
  deleteBusinessContract,
  hideBusinessContract,
  saveBusinessContract,
} from '@domain/directory/contracts';
import { getMediaId, mediaCollection } from '@domain/media/media';
import { notificationCollection } from '@domain/notifications/notification';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';
import { uploadImage } from '@test/server/uploadImage';

import { directoryFeature } from '.';
import { BUSINESS_SAVE_LIMIT } from './saveBusiness';

async function setUpDirectory(overrides: Partial<Business> = {}) {
  const server = createTestServer();
  const [owner, otherMember, admin] = await Promise.all([
    server.addMember(),
    server.addMember(),
    server.addMember({ role: 'admin' }),
  ]);
  const business = buildBusiness({ ownerId: owner.id, ...overrides });
  const businessId = business.id;
  await server.addDocuments(businessCollection, [business]);
  const { name, category, description } = business;
  return {
    server,
    owner,
    otherMember,
    admin,
    business,
    businessId,
    saveBusiness: (caller, input = {}) =>
      server.callFunction(saveBusinessContract, caller, {
        name,
        category,
        description,
        requestId: randomUUID(),
        ...input,
      }),
    approveBusiness: (revision) =>
      server.callFunction(approveBusinessContract, admin, { businessId, revision }),
    readBusiness: (id = businessId) => server.readDocument(businessCollection, id),
  };
}

describe('a member', () => {
  it('submits one pending listing with normalised contacts, also when the request repeats', async () => {
    const { otherMember, saveBusiness, readBusiness } = await setUpDirectory();
    const input = {
      requestId: randomUUID(),
      status: 'listed',
      offer: '  ',
      website: 'WWW.Example.com',
      contactEmail: 'mailto:Name@Example.COM',
    };
    const response = await saveBusiness(otherMember, input);

    expect(await saveBusiness(otherMember, input)).toEqual(response);
    expect(await readBusiness(response.businessId)).toMatchObject({
      ownerId: otherMember.id,
      status: 'pending',
      revision: 1,
      offer: null,
      website: 'https://www.example.com/',
      contactEmail: 'name@example.com',
    });
    await expectRefusal(saveBusiness(otherMember), 'business_exists');
  });

  it.each([
    ['listed', { offer: 'New offer' }, 'pending'],
    ['listed', {}, 'listed'],
    ['hidden', {}, 'pending'],
  ] as const)(
    'saves her %s listing with changes %o, which leaves it %s',
    async (status, changes, expectedStatus) => {
      const { owner, businessId, saveBusiness, readBusiness } = await setUpDirectory({ status });
      await saveBusiness(owner, { businessId, ...changes });
      expect(await readBusiness()).toMatchObject({ ...changes, status: expectedStatus });
    },
  );

  it.each([
    [{ website: 'javascript:alert(1)' }, 'invalid_website'],
    [{ contactEmail: 'name@' }, 'invalid_contact_email'],
    [{ category: 'unknown' }, 'invalid_input'],
    [{ logoUrl: 'https://example.com/logo.png' }, 'invalid_input'],
    [{ businessId: 'missing' }, 'business_not_found'],
  ] as const)('is refused for %o', async (input, reason) => {
    const { owner, business, businessId, saveBusiness, readBusiness } = await setUpDirectory();
    await expectRefusal(saveBusiness(owner, { businessId, ...input }), reason);
    expect(await readBusiness()).toEqual(business);
  });

  it('cannot edit, delete or create a listing that is not hers', async () => {
    const { server, otherMember, admin, business, businessId, saveBusiness } = await setUpDirectory();
    for (const input of [{ businessId, ownerId: otherMember.id }, { ownerId: admin.id }, { ownerId: null }]) {
      await expectRefusal(saveBusiness(otherMember, input), 'owner_required');
    }
    for (const caller of [otherMember, admin]) {
      await expectRefusal(
        server.callFunction(deleteBusinessContract, caller, { businessId }),
        'owner_required',
      );
    }
    expect(await server.readCollection(businessCollection)).toEqual([business]);
  });

  it('attaches only her own logo, which is deleted with the listing', async () => {
    const { server, owner, otherMember, businessId, saveBusiness, readBusiness } = await setUpDirectory();
    const logoUrl = await uploadImage(server, owner, 'logos');
    await expectRefusal(saveBusiness(otherMember, { logoUrl }), 'image_not_allowed');
    await saveBusiness(owner, { businessId, logoUrl });
    expect(await server.readDocument(mediaCollection, getMediaId(logoUrl))).toMatchObject({
      expiresAt: null,
    });

    await server.callFunction(deleteBusinessContract, owner, { businessId });
    await server.callFunction(deleteBusinessContract, owner, { businessId });
    expect(await readBusiness()).toBeUndefined();
    expect(await server.readCollection(mediaCollection)).toEqual([]);
  });

  it('is rate limited', async () => {
    const { owner, businessId, saveBusiness } = await setUpDirectory();
    for (let index = 0; index < BUSINESS_SAVE_LIMIT.maxCount; index += 1)
      await saveBusiness(owner, { businessId });
    await expectRefusal(saveBusiness(owner, { businessId }), 'rate_limited');
  });
});

describe('an admin', () => {
  it('approves a listing once and notifies its owner', async () => {
    const { server, owner, businessId, approveBusiness, readBusiness } = await setUpDirectory({
      status: 'pending',
    });
    await approveBusiness(1);
    await approveBusiness(1);

    expect(await readBusiness()).toMatchObject({ status: 'listed' });
    expect(await server.readCollection(auditCollection)).toMatchObject([{ action: 'business_listed' }]);
    expect(await server.readCollection(notificationCollection)).toMatchObject([
      { memberId: owner.id, destination: { type: 'business', businessId } },
    ]);
  });

  it('cannot approve content that changed after she read it', async () => {
    const { owner, businessId, saveBusiness, approveBusiness, readBusiness } = await setUpDirectory({
      status: 'pending',
    });
    await saveBusiness(owner, { businessId, description: 'Unreviewed text.' });
    await expectRefusal(approveBusiness(1), 'business_changed');
    expect(await readBusiness()).toMatchObject({ status: 'pending' });
  });

  it('hides a listing with a reason, and lists it again', async () => {
    const { server, admin, businessId, approveBusiness, readBusiness } = await setUpDirectory();
    await server.callFunction(hideBusinessContract, admin, { businessId, reason: '<b>Closed</b>' });
    expect(await readBusiness()).toMatchObject({ status: 'hidden', statusReason: '<b>Closed</b>' });
    expect(server.sentMail).toMatchObject([{ html: expect.stringContaining('&lt;b&gt;Closed') }]);

    await approveBusiness(2);
    expect(await readBusiness()).toMatchObject({ status: 'listed', statusReason: null });
    expect(server.sentMail).toHaveLength(2);
  });

  it('creates listed entries with or without an owner', async () => {
    const { admin, owner, otherMember, saveBusiness, readBusiness } = await setUpDirectory();
    for (const ownerId of [otherMember.id, null, null]) {
      const { businessId } = await saveBusiness(admin, { ownerId });
      expect(await readBusiness(businessId)).toMatchObject({ ownerId, status: 'listed' });
    }
    await expectRefusal(saveBusiness(admin, { ownerId: owner.id }), 'business_exists');
    await expectRefusal(saveBusiness(admin, { ownerId: 'missing' }), 'member_not_found');
  });

  it('and a member who both create her listing at once end up with one', async () => {
    const { server, admin, otherMember, saveBusiness } = await setUpDirectory();
    await Promise.allSettled([saveBusiness(admin, { ownerId: otherMember.id }), saveBusiness(otherMember)]);
    const businesses = await server.readCollection(businessCollection);
    expect(businesses.filter(({ ownerId }) => ownerId === otherMember.id)).toHaveLength(1);
  });

  it.each(['pending', 'listed', 'hidden'] as const)(
    'edits a %s listing and keeps its status and owner',
    async (status) => {
      const { server, admin, owner, businessId, saveBusiness, readBusiness } = await setUpDirectory({
        status,
      });
      await saveBusiness(admin, { businessId, name: 'Corrected' });
      expect(await readBusiness()).toMatchObject({ name: 'Corrected', status, ownerId: owner.id });
      expect(await server.readCollection(auditCollection)).toMatchObject([{ action: 'business_saved' }]);
    },
  );
});

it('exports her listing, and erases it with a logo that an admin uploaded', async () => {
  const { server, admin, owner, businessId, saveBusiness } = await setUpDirectory();
  const logoUrl = await uploadImage(server, admin, 'logos');
  await saveBusiness(admin, { businessId, logoUrl });
  await saveBusiness(admin, { ownerId: null });

  expect(await directoryFeature.exportMemberData?.(server.dependencies, owner)).toMatchObject({
    businesses: [{ id: businessId, logoUrl }],
  });
  await directoryFeature.eraseMemberData?.(server.dependencies, owner);
  expect(await server.readCollection(businessCollection)).toMatchObject([{ ownerId: null }]);
  expect(await server.readCollection(auditCollection)).toContainEqual(
    expect.objectContaining({ targetId: businessId, targetLabel: null }),
  );
  expect(await server.readCollection(mediaCollection)).toEqual([]);
});

it('redacts the audit entries of a deleted listing, and of no other id', async () => {
  const { server, admin, owner, businessId, saveBusiness } = await setUpDirectory();
  await saveBusiness(admin, { businessId, name: 'Selin’s Studio' });
  const [entry] = await server.readCollection(auditCollection);
  const unrelatedEntry = { ...entry, id: 'unrelated', targetId: 'event' };
  await server.addDocuments(auditCollection, [unrelatedEntry]);

  await server.callFunction(deleteBusinessContract, owner, { businessId });
  await server.callFunction(deleteBusinessContract, owner, { businessId: 'event' });
  expect(await server.readDocument(auditCollection, entry.id)).toMatchObject({ targetLabel: null });
  expect(await server.readDocument(auditCollection, 'unrelated')).toEqual(unrelatedEntry);
});
