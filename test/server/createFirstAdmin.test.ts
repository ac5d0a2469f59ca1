import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

import { requestEmailCodeContract, verifyEmailCodeContract } from '@domain/auth/contracts';
import { memberCollection } from '@domain/members/member';

import { createTestServer, type TestServer } from './testServer';

/** `createTestServer` has put the emulator's address into the inherited environment. */
function runAdminScript({ projectId }: TestServer, ...scriptArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/createFirstAdmin.ts', ...scriptArguments],
    {
      env: { ...process.env, GOOGLE_CLOUD_PROJECT: projectId, METADATA_SERVER_DETECTION: 'none' },
    },
  );
}

describe('admin:create', () => {
  it('creates an admin who can sign in with an emailed code', async () => {
    const server = createTestServer();
    const email = 'ayse@example.com';
    await runAdminScript(server, ' Ayse@Example.com', 'Ayşe', 'Nur');

    await server.callFunction(requestEmailCodeContract, null, { email, locale: 'en', purpose: 'sign_in' });
    const [code] = /^\d{6}$/m.exec(server.sentMail[0].text)!;
    const { memberId } = await server.callFunction(verifyEmailCodeContract, null, { email, code });
    expect(await server.readCollection(memberCollection)).toMatchObject([
      { id: memberId, firstName: 'Ayşe Nur', role: 'admin', status: 'active' },
    ]);
  });

  it('promotes an existing applicant instead of creating a second member', async () => {
    const server = createTestServer();
    const { id, email, firstName } = await server.addMember({ status: 'pending' });
    await runAdminScript(server, email, 'Other');
    expect(await server.readCollection(memberCollection)).toMatchObject([
      { id, firstName, role: 'admin', status: 'active' },
    ]);
  });

  it('prints its usage for swapped arguments', async () => {
    const server = createTestServer();
    await expect(runAdminScript(server, 'Ayşe', 'ayse@example.com')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/email[^]*Usage:/),
    });
    expect(await server.readCollection(memberCollection)).toEqual([]);
  });
});
