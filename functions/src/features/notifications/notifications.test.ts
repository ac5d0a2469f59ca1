import { describe, expect, it, vi } from 'vitest';

import { buildMember } from '@dev/seed/factories';
import { buildNotification } from '@dev/seed/notifications';
import { writeMembers } from '@dev/seed/seeder';
import {
  markInboxReadContract,
  markNotificationReadContract,
  registerDeviceTokenContract,
  removeDeviceTokenContract,
} from '@domain/notifications/contracts';
import { deliveryCollection, notificationCollection } from '@domain/notifications/notification';
import { deviceTokenCollection } from '@domain/notifications/push';
import { MAX_DEVICE_COUNT } from '@domain/notifications/queries';
import { notificationSettingsSchema } from '@domain/notifications/settings';
import { DAY_MS, MINUTE_MS } from '@domain/time/durations';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';

import { deliverNotification, notificationsFeature } from '.';

const CHAT_REQUEST = { category: 'chat', destination: { type: 'conversation', conversationId: 'table' } };

async function setUpRecipient(memberOverrides = {}) {
  const sendPush = vi.fn(async (_memberId, _payload, _devices) => ({ invalidTokens: [] }));
  const server = createTestServer({ pushService: { send: sendPush } });
  const member = await server.addMember(memberOverrides);
  const registerToken = (caller, token: string) =>
    server.callFunction(registerDeviceTokenContract, caller, { token, platform: 'ios' });
  await registerToken(member, 'phone');
  return {
    server,
    member,
    sendPush,
    sendMail: vi.spyOn(server.dependencies.mailer, 'sendMail'),
    registerToken,
    listTokens: async () => (await server.readCollection(deviceTokenCollection)).map(({ token }) => token),
    notifyMember: (overrides = {}) =>
      deliverNotification(server.dependencies, {
        idempotencyKey: 'reminder',
        recipientIds: [member.id],
        category: 'events',
        destination: { type: 'event', eventId: 'gala' },
        composeText: (locale) => ({ title: { en: 'Reminder', tr: 'Hatırlatma' }[locale], body: 'Gala <3' }),
        ...overrides,
      }),
    retryAfter(durationMs: number) {
      server.advanceClock(durationMs);
      return server.runJob('retryDeliveries');
    },
  };
}

describe('deliverNotification', () => {
  it('sends one inbox entry, push and mail in her locale, however often it is repeated', async () => {
    const { server, member, sendPush, notifyMember, retryAfter } = await setUpRecipient({ locale: 'tr' });
    await Promise.all([notifyMember({ recipientIds: [member.id, member.id, 'deleted'] }), notifyMember()]);
    await notifyMember();
    await retryAfter(DAY_MS);

    expect(await server.readCollection(notificationCollection)).toMatchObject([
      {
        memberId: member.id,
        isRead: false,
        text: { en: { title: 'Reminder' }, tr: { title: 'Hatırlatma' } },
      },
    ]);
    expect(sendPush.mock.calls).toMatchObject([[member.id, { title: 'Hatırlatma' }, [{ token: 'phone' }]]]);
    expect(server.sentMail).toMatchObject([
      {
        to: member.email,
        subject: expect.stringContaining('Hatırlatma'),
        html: expect.stringContaining('Gala &lt;3'),
      },
    ]);
  });

  it('reaches every recipient of a request that spans several batches', async () => {
    const { server, notifyMember } = await setUpRecipient();
    const members = Array.from({ length: 101 }, () => buildMember());
    await writeMembers(server.firestore, members);
    await notifyMember({ recipientIds: members.map(({ id }) => id) });
    expect(server.sentMail.map(({ to }) => to).sort()).toEqual(members.map(({ email }) => email).sort());
  });

  it.each([
    ['events', { eventsPush: false }, { inbox: 1, push: 0, mail: 1 }],
    ['events', { eventsMail: false, rafflesPush: false }, { inbox: 1, push: 1, mail: 0 }],
    ['raffles', { rafflesPush: false, rafflesMail: false }, { inbox: 1, push: 0, mail: 0 }],
    ['chat', {}, { inbox: 0, push: 1, mail: 0 }],
    ['chat', { chatPush: false }, { inbox: 0, push: 0, mail: 0 }],
    ['account', { eventsPush: false, eventsMail: false }, { inbox: 1, push: 1, mail: 1 }],
  ])('delivers category %s with settings %o as %o', async (category, settings, expectedCounts) => {
    const { server, sendPush, notifyMember } = await setUpRecipient({
      notificationSettings: notificationSettingsSchema.parse(settings),
    });
    await notifyMember({ category });
    expect({
      inbox: (await server.readCollection(notificationCollection)).length,
      push: sendPush.mock.calls.length,
      mail: server.sentMail.length,
    }).toEqual(expectedCounts);
  });

  it('mails a suspended member but sends her no push', async () => {
    const { server, member, sendPush, notifyMember } = await setUpRecipient();
    await server.addMember({ ...member, status: 'suspended' });
    await notifyMember({ category: 'account' });
    expect(sendPush).not.toHaveBeenCalled();
    expect(server.sentMail).toHaveLength(1);
  });

  it('retries only the mail after an SMTP failure, once its backoff has passed', async () => {
    const { server, sendPush, sendMail, notifyMember, retryAfter } = await setUpRecipient();
    sendMail.mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await notifyMember();
    await retryAfter(MINUTE_MS);
    expect(server.sentMail).toEqual([]);

    await retryAfter(5 * MINUTE_MS);
    await retryAfter(DAY_MS);
    expect(server.sentMail).toHaveLength(1);
    expect(sendPush).toHaveBeenCalledOnce();
  });

  it('stops after eight failed attempts', async () => {
    const { sendMail, notifyMember, retryAfter } = await setUpRecipient();
    sendMail.mockRejectedValue(new Error('550 mailbox unavailable'));
    await notifyMember();
    for (let dayIndex = 0; dayIndex < 9; dayIndex += 1) await retryAfter(DAY_MS);
    expect(sendMail).toHaveBeenCalledTimes(8);
  });

  it('does not retry a channel that she has since turned off', async () => {
    const { server, member, sendMail, notifyMember, retryAfter } = await setUpRecipient();
    sendMail.mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await notifyMember();
    await server.addMember({
      ...member,
      notificationSettings: notificationSettingsSchema.parse({ eventsMail: false }),
    });
    await retryAfter(DAY_MS);
    expect(server.sentMail).toEqual([]);
  });

  it('neither rejects nor retries a failed chat push, and keeps none of its text', async () => {
    const { server, sendPush, notifyMember, retryAfter } = await setUpRecipient();
    sendPush.mockRejectedValueOnce(new Error('503 from the push gateway'));
    await notifyMember(CHAT_REQUEST);
    await retryAfter(DAY_MS);
    expect(sendPush).toHaveBeenCalledOnce();
    expect(await server.readCollection(deliveryCollection)).toMatchObject([
      { text: null, nextAttemptAt: null },
    ]);
  });

  it('names the conversation and recipient, and keeps a long message below 4 KB', async () => {
    const { member, sendPush, notifyMember } = await setUpRecipient();
    await notifyMember({ ...CHAT_REQUEST, composeText: () => ({ title: 'Elif', body: '🌼'.repeat(2000) }) });
    const payload = sendPush.mock.calls[0][1];
    expect(payload.data).toMatchObject({ conversationId: 'table', recipientId: member.id });
    expect(payload.body).toMatch(/^🌼+…$/u);
    expect(Buffer.byteLength(JSON.stringify(payload))).toBeLessThan(4000);
  });

  it('sends to each of her devices and drops the tokens reported invalid', async () => {
    const { member, sendPush, registerToken, listTokens, notifyMember } = await setUpRecipient();
    await registerToken(member, 'tablet');
    sendPush.mockResolvedValueOnce({ invalidTokens: ['phone'] });
    await notifyMember();
    expect(sendPush.mock.calls[0][2]).toHaveLength(2);
    expect(await listTokens()).toEqual(['tablet']);
  });
});

describe('device tokens', () => {
  it('moves a token to the next member, and ignores the previous member’s late removal', async () => {
    const { server, member, registerToken, listTokens } = await setUpRecipient();
    const nextMember = await server.addMember();
    await registerToken(nextMember, 'phone');
    await server.callFunction(removeDeviceTokenContract, null, { memberId: member.id, token: 'phone' });
    expect(await server.readCollection(deviceTokenCollection)).toMatchObject([{ memberId: nextMember.id }]);

    await server.callFunction(removeDeviceTokenContract, null, { memberId: nextMember.id, token: 'phone' });
    expect(await listTokens()).toEqual([]);
  });

  it('evicts the least recently registered device above the limit', async () => {
    const { server, member, registerToken, listTokens } = await setUpRecipient();
    const tokens = Array.from({ length: MAX_DEVICE_COUNT }, (_, index) => `device/${index}`);
    for (const token of [...tokens, tokens[5]]) {
      server.advanceClock(MINUTE_MS);
      await registerToken(member, token);
    }
    expect((await listTokens()).sort()).toEqual(tokens);
    await expectRefusal(registerToken(member, 'x'.repeat(4097)), 'invalid_input');
  });
});

it('marks only the caller’s notifications read, across pages', async () => {
  const { server, member } = await setUpRecipient();
  const ownEntries = Array.from({ length: 102 }, () => buildNotification(member.id));
  const foreignEntry = buildNotification('other-member');
  await server.addDocuments(notificationCollection, [...ownEntries, foreignEntry]);
  const listUnread = async () =>
    (await server.readCollection(notificationCollection)).filter(({ isRead }) => !isRead);
  const markRead = (notificationId) =>
    server.callFunction(markNotificationReadContract, member, { notificationId });

  await markRead(ownEntries[0].id);
  await expectRefusal(markRead(foreignEntry.id), 'owner_required');
  expect(await listUnread()).toHaveLength(102);
  await server.callFunction(markInboxReadContract, member, {});
  expect(await listUnread()).toEqual([foreignEntry]);
});

it('exports her inbox and devices, then erases only hers', async () => {
  const { server, member, listTokens, notifyMember } = await setUpRecipient();
  const friend = await server.addMember();
  await notifyMember({ recipientIds: [member.id, friend.id] });

  expect(await notificationsFeature.exportMemberData(server.dependencies, member)).toEqual({
    notifications: [expect.objectContaining({ title: 'Reminder' })],
    pushDevices: [{ platform: 'ios', updatedAt: expect.any(Date) }],
  });
  await notificationsFeature.eraseMemberData(server.dependencies, member);
  expect(await listTokens()).toEqual([]);
  expect(await server.readCollection(notificationCollection)).toMatchObject([{ memberId: friend.id }]);
  expect(await server.readCollection(deliveryCollection)).toMatchObject([{ memberId: friend.id }]);
});
