import { expect, it } from 'vitest';

import { buildBlock } from '@dev/seed/listingFactories';
import { blockCollection, MAX_BLOCK_COUNT } from '@domain/moderation/block';
import { blockMemberContract, unblockMemberContract } from '@domain/moderation/contracts';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';

async function setUpMembers() {
  const server = createTestServer();
  const [member, otherMember] = await Promise.all([
    server.addMember({ id: 'defne' }),
    server.addMember({ id: 'elif' }),
  ]);
  return {
    server,
    member,
    otherMember,
    blockMember: (memberId) => server.callFunction(blockMemberContract, member, { memberId }),
  };
}

it('stores one block, which only its owner can lift', async () => {
  const { server, member, otherMember, blockMember } = await setUpMembers();
  await blockMember('elif');
  await blockMember('elif');
  for (const memberId of ['defne', 'elif']) {
    await server.callFunction(unblockMemberContract, otherMember, { memberId });
  }
  expect(await server.readCollection(blockCollection)).toMatchObject([
    { id: 'defne_elif', memberId: 'defne', blockedMemberId: 'elif' },
  ]);

  await server.callFunction(unblockMemberContract, member, { memberId: 'elif' });
  expect(await server.readCollection(blockCollection)).toEqual([]);
});

it('refuses herself, and does not tell an applicant from an unknown id', async () => {
  const { server, member, blockMember } = await setUpMembers();
  const applicant = await server.addMember({ status: 'pending' });
  await expectRefusal(blockMember(member.id), 'self_block');
  await expectRefusal(blockMember(applicant.id), 'member_not_found');
  await expectRefusal(blockMember('missing'), 'member_not_found');
});

it('never exceeds the block limit, also with parallel requests', async () => {
  const { server, member, otherMember, blockMember } = await setUpMembers();
  const thirdMember = await server.addMember();
  const blocks = Array.from({ length: MAX_BLOCK_COUNT - 1 }, (_, index) =>
    buildBlock(member.id, `member-${index}`),
  );
  await server.addDocuments(blockCollection, blocks);

  await Promise.allSettled([blockMember(otherMember.id), blockMember(thirdMember.id)]);
  expect(await server.readCollection(blockCollection)).toHaveLength(MAX_BLOCK_COUNT);
  await expectRefusal(blockMember((await server.addMember()).id), 'block_limit_reached');
});
