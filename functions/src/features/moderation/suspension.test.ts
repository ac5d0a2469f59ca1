import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { buildBusiness, buildJob } from '@dev/seed/listingFactories';
import { auditCollection } from '@domain/audit/auditEntry';
import { businessCollection } from '@domain/directory/business';
import {
  approveBusinessContract,
  hideBusinessContract,
  saveBusinessContract,
} from '@domain/directory/contracts';
import { removeJobContract } from '@domain/jobs/contracts';
import { jobCollection } from '@domain/jobs/job';
import { buildWithheldJobsQuery } from '@domain/jobs/queries';
import { setMemberStatusContract } from '@domain/membership/contracts';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';

import { syncMemberListings } from './syncMemberListings';

async function setUpListings(businessStatus = 'listed') {
  const server = createTestServer();
  const [author, admin] = await Promise.all([server.addMember(), server.addMember({ role: 'admin' })]);
  await server.addDocuments(jobCollection, [
    buildJob({ id: 'openJob', posterId: author.id }),
    buildJob({ id: 'closedJob', posterId: author.id, status: 'closed' }),
    buildJob({ id: 'otherJob', posterId: admin.id }),
  ]);
  await server.addDocuments(businessCollection, [
    buildBusiness({ id: 'business', ownerId: author.id, status: businessStatus }),
  ]);
  return {
    server,
    author,
    admin,
    /** Also redelivers the trigger of every earlier audit entry. */
    async setAuthorStatus(status) {
      await server.callFunction(setMemberStatusContract, admin, { memberIds: [author.id], status });
      for (const { id } of await server.readCollection(auditCollection))
        await syncMemberListings(server.dependencies, { entryId: id });
    },
    async readStatuses() {
      const listings = await Promise.all([jobCollection, businessCollection].map(server.readCollection));
      return Object.fromEntries(listings.flat().map(({ id, status }) => [id, status]));
    },
  };
}

it.each(['listed', 'pending', 'hidden'])(
  'withholds her open jobs and %s business during a suspension, then restores them',
  async (businessStatus) => {
    const { setAuthorStatus, readStatuses } = await setUpListings(businessStatus);
    const initialStatuses = await readStatuses();
    await setAuthorStatus('suspended');
    expect(await readStatuses()).toEqual({
      openJob: 'closed',
      closedJob: 'closed',
      otherJob: 'open',
      business: 'hidden',
    });
    await setAuthorStatus('active');
    expect(await readStatuses()).toEqual(initialStatuses);
  },
);

it('withholds more jobs than one page holds', async () => {
  const { server, author, setAuthorStatus } = await setUpListings();
  const jobs = Array.from({ length: buildWithheldJobsQuery(author.id).limit }, () =>
    buildJob({ posterId: author.id }),
  );
  await server.addDocuments(jobCollection, jobs);
  await setAuthorStatus('suspended');
  expect(
    (await server.readCollection(jobCollection)).filter(({ status }) => status === 'open'),
  ).toMatchObject([{ id: 'otherJob' }]);
});

it('does not restore what an admin removed during the suspension', async () => {
  const { server, admin, setAuthorStatus, readStatuses } = await setUpListings();
  await setAuthorStatus('suspended');
  await server.callFunction(removeJobContract, admin, { jobId: 'openJob' });
  await server.callFunction(hideBusinessContract, admin, { businessId: 'business' });
  await setAuthorStatus('active');
  expect(await readStatuses()).toMatchObject({ openJob: 'removed', business: 'hidden' });
});

it('refuses to list a business for a suspended owner', async () => {
  const { server, admin, setAuthorStatus } = await setUpListings('pending');
  await setAuthorStatus('suspended');
  await expectRefusal(
    server.callFunction(approveBusinessContract, admin, { businessId: 'business', revision: 1 }),
    'business_owner_inactive',
  );
  const { id: ownerId } = await server.addMember({ status: 'suspended' });
  const fields = { name: 'Lale', category: 'other', description: 'Flowers.', requestId: randomUUID() };
  await expectRefusal(
    server.callFunction(saveBusinessContract, admin, { ...fields, ownerId }),
    'business_owner_inactive',
  );
});
