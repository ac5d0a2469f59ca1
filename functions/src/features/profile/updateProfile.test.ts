import { describe, expect, it } from 'vitest';

import { memberCollection, profileCollection } from '@domain/members/member';
import { updateProfileContract } from '@domain/profile/contracts';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';

describe('updateProfile', () => {
  it('changes only the given fields, and updates her public profile', async () => {
    const server = createTestServer();
    const member = await server.addMember({ locale: 'tr', photoUrl: 'media://portrait' });
    await server.callFunction(updateProfileContract, member, { firstName: '  Işıl \n Su ' });

    expect(await server.readDocument(memberCollection, member.id)).toMatchObject({ locale: 'tr' });
    expect(await server.readDocument(profileCollection, member.id)).toMatchObject({
      firstName: 'Işıl Su',
      photoUrl: 'media://portrait',
      searchTokens: expect.arrayContaining(['isil']),
    });
  });

  it.each<[object, Parameters<typeof expectRefusal>[1]]>([
    [{ role: 'admin' }, 'invalid_input'],
    [{ status: 'active' }, 'invalid_input'],
    [{ tier: 'vip' }, 'invalid_input'],
    [{ notificationSettings: { unknown: true } }, 'invalid_input'],
    [{ firstName: ' ' }, 'invalid_input'],
    [{ photoUrl: 'https://example.com/photo.png' }, 'invalid_input'],
    [{ photoUrl: 'media://missing' }, 'image_not_found'],
  ])('refuses %o', async (changes, reason) => {
    const server = createTestServer();
    await expectRefusal(
      server.callFunction(updateProfileContract, await server.addMember(), changes),
      reason,
    );
  });
});
