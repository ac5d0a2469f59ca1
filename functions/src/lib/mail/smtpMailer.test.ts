import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

import { describe, expect, it, onTestFinished } from 'vitest';

import { LOOPBACK_HOST, SUPPORT_EMAIL } from '@dev/environment';
import { requestEmailCodeContract } from '@domain/auth/contracts';
import { memberCollection } from '@domain/members/member';
import { setMemberStatusContract } from '@domain/membership/contracts';
import { HOUR_MS } from '@domain/time/durations';
import { createAuthServer, readTokenUid } from '@test/server/authServer';
import { expectRefusal } from '@test/server/expectRefusal';

import { createSmtpMailer } from './smtpMailer';

type DropStage = 'greeting' | 'message';

/** The handlers with the real mailer, whose SMTP server drops each connection at `dropStage` until `endOutage`. */
async function setUpOutage(dropStage: DropStage | null) {
  const messages: string[] = [];
  const smtpServer = createServer((socket) => {
    if (dropStage === 'greeting') return void socket.destroy();
    let messageLines: string[] | null = null;
    socket.write('220 Ready\r\n');
    createInterface({ input: socket, crlfDelay: Infinity }).on('line', (line) => {
      if (messageLines === null) {
        if (line === 'DATA') messageLines = [];
        socket.write(line === 'DATA' ? '354 Continue\r\n' : '250 OK\r\n');
      } else if (line !== '.') {
        messageLines.push(line);
      } else if (dropStage === 'message') {
        socket.destroy();
      } else {
        messages.push(messageLines.join('\n'));
        socket.end('250 Queued\r\n');
      }
    });
  });
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');
  onTestFinished(() => void smtpServer.close());

  const server = createAuthServer();
  const { port } = smtpServer.address() as AddressInfo;
  server.dependencies.mailer = createSmtpMailer(`smtp://${LOOPBACK_HOST}:${port}`, SUPPORT_EMAIL);
  return { server, messages, endOutage: () => (dropStage = null) };
}

describe.each<DropStage>(['greeting', 'message'])('an SMTP connection that drops at the %s', (dropStage) => {
  it('refuses code requests without counting them, and sends a valid code afterwards', async () => {
    const { server, messages, endOutage } = await setUpOutage(dropStage);
    const { id, email } = await server.addMember();
    for (let index = 0; index < 6; index += 1) {
      await expectRefusal(server.requestCode(email), 'mail_unavailable');
    }

    endOutage();
    await server.callFunction(requestEmailCodeContract, null, { email, locale: 'en', purpose: 'sign_in' });

    expect(messages).toHaveLength(1);
    expect(readTokenUid(await server.verifyCode(email, /^\d{6}$/m.exec(messages[0]!)![0]))).toBe(id);
  });

  it('approves an applicant, and sends her mail once afterwards', async () => {
    const { server, messages, endOutage } = await setUpOutage(dropStage);
    const admin = await server.addMember({ role: 'admin' });
    const { id } = await server.addMember({ status: 'pending' });
    await server.callFunction(setMemberStatusContract, admin, { memberIds: [id], status: 'active' });
    expect(await server.readDocument(memberCollection, id)).toMatchObject({ status: 'active' });
    expect(messages).toEqual([]);

    endOutage();
    for (let index = 0; index < 2; index += 1) {
      server.advanceClock(HOUR_MS);
      await server.runJob('retryDeliveries');
    }

    expect(messages).toEqual([expect.stringContaining('Subject: Welcome to Mimoza')]);
  });
});
