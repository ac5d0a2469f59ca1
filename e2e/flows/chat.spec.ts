import type { Page } from '@playwright/test';

import { buildMessageSequence } from '@dev/seed/chatFactories';
import { SAMPLE_EVENTS } from '@dev/seed/events';
import { writeDocuments } from '@dev/seed/seeder';
import { createConversationContract } from '@domain/chat/contracts';
import { getMessageCollection } from '@domain/chat/message';
import type { Dependencies } from '@server/lib/dependencies';

import { callAs } from '../support/api';
import { expect, test } from '../support/fixtures';
import { chooseImage } from '../support/images';
import { getButton, getField, getText, selectTab } from '../support/locators';

const GALA_THREAD = { path: '/chat/gala-table' };

async function sendText(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

async function listStoredBodies({ firestore }: Dependencies, pattern: RegExp) {
  const snapshot = await firestore.collection('conversations/gala-table/messages').orderBy('createdAt').get();
  return snapshot.docs.map((document) => document.get('body')).filter((body) => pattern.test(body));
}

function getBubble(page: Page, text: string) {
  return page.getByTestId('message-list').getByText(text, { exact: true });
}

test('send offline, tap Retry twice, reconnect: exactly one message', async ({ openApp, server }) => {
  const page = await openApp('standard', GALA_THREAD);
  await getText(page, 'New messages').waitFor();
  await page.context().setOffline(true);
  await sendText(page, 'Save me a seat');
  const retryButton = getButton(page, 'Not sent · Retry');
  await retryButton.click();
  await retryButton.click();

  await page.context().setOffline(false);
  await expect(retryButton).toBeHidden();
  await sendText(page, 'Save one for Nil too');
  await expect
    .poll(() => listStoredBodies(server, /^Save/))
    .toEqual(['Save me a seat', 'Save one for Nil too']);
  await expect(getBubble(page, 'Save me a seat')).toHaveCount(1);
});

test('50 messages sent across connection drops and a restart arrive once each, in order', async ({
  openApp,
  server,
}) => {
  const sender = await openApp('standard', GALA_THREAD);
  const recipient = await openApp('vip', GALA_THREAD);
  const bodies = Array.from({ length: 50 }, (_, index) => `Note ${index + 1}`);
  for (const [index, body] of bodies.entries()) {
    await sendText(sender, body);
    if (index % 10 === 3) await sender.context().setOffline(true);
    if (index % 10 === 7) await sender.context().setOffline(false);
    if (index === 27 || index === 41) await sender.reload();
  }

  await expect(getBubble(recipient, 'Note 50')).toBeInViewport({ timeout: 90_000 });
  await expect(getBubble(sender, 'Note 50')).toBeInViewport();
  expect(await listStoredBodies(server, /^Note/)).toEqual(bodies);
});

test('an image reaches the other member, and its deletion leaves a tombstone', async ({ openApp }) => {
  const sender = await openApp('standard', GALA_THREAD);
  const recipient = await openApp('vip', GALA_THREAD);
  await chooseImage(getButton(sender, 'Add a photo'));
  await getButton(sender, 'Remove the photo').waitFor();
  await sendText(sender, 'From the pier');

  const bubble = recipient.getByTestId('message-bubble').filter({ hasText: 'From the pier' });
  await expect(bubble.locator('img')).toHaveJSProperty('naturalHeight', 1600);

  await getBubble(sender, 'From the pier').click();
  await getButton(sender, 'Delete for everyone').click();
  await getButton(sender, 'Delete').click();
  await expect(getBubble(recipient, 'Message deleted')).toBeVisible();
  await expect(bubble).toBeHidden();
});

test('a first private message raises the badge until it is read, and a block stops the next', async ({
  openApp,
}) => {
  const recipient = await openApp('newcomer');
  const sender = await openApp('vip', { path: '/new-conversation' });
  await sender.getByLabel('Search members').fill('HAN');
  await getButton(sender, 'Hannah').click();
  await sendText(sender, 'Welcome to the club!');

  const chatTab = recipient.getByRole('tab', { name: 'Chat' });
  await expect(chatTab).toHaveText('Chat1');
  await chatTab.click();
  await getButton(recipient, /Elif.*Welcome to the club!.*1 unread message/).click();
  await expect(getText(recipient, 'New messages')).toBeVisible();
  await getButton(recipient, 'Back').click();
  await expect(chatTab).toHaveText('Chat');

  await getButton(recipient, /Elif.*Welcome/).click();
  await getBubble(recipient, 'Welcome to the club!').click();
  await getButton(recipient, /View profile/).click();
  await getButton(recipient, 'Block').click();
  await getButton(recipient.getByRole('dialog', { name: 'Block Elif?' }), 'Block').click();
  await getButton(recipient, 'Unblock').waitFor();
  await getButton(recipient, 'Close').click();
  await expect(getText(recipient, /You blocked this member/)).toBeVisible();
  await expect(getBubble(recipient, 'Welcome to the club!')).toBeHidden();

  await sendText(sender, 'Are you there?');
  await getButton(sender, 'Not sent · Retry').waitFor();
  await getBubble(sender, 'Are you there?').click();
  await expect(getText(sender, /couldn’t be delivered/)).toBeVisible();
  await getButton(sender, 'Discard message').click();
  await getButton(sender.getByRole('dialog', { name: 'Discard this message?' }), 'Discard message').click();
  await expect(getBubble(sender, 'Are you there?')).toBeHidden();
});

test('the owner renames and mutes a group, changes its members and leaves', async ({ openApp }) => {
  const owner = await openApp('standard', { path: '/chat/gala-table/details' });
  const member = await openApp('vip', GALA_THREAD);
  await getButton(owner, 'Rename group').click();
  await getField(owner, 'Group name').fill('Masa 4');
  await getButton(owner, 'Save').click();
  await expect(member.getByRole('heading', { name: 'Masa 4' })).toBeVisible();
  await owner.getByRole('switch', { name: 'Mute' }).click();
  await expect(owner.getByRole('switch', { name: 'Mute' })).toBeChecked();

  await getButton(owner, 'Remove Elif').click();
  await getButton(owner, 'Remove').click();
  await getButton(member, 'See your conversations').click();
  await getButton(owner, 'Add members').click();
  await owner.getByLabel('Search members').fill('elif');
  await owner.getByRole('checkbox', { name: 'Elif' }).click();
  await getButton(owner, 'Add 1 member').click();
  await getButton(member, /Masa 4/).click();
  await expect(getBubble(member, 'The room is ready')).toBeVisible();

  await getButton(owner, 'Leave group').click();
  await getButton(owner, 'Leave').click();
  await expect(getText(member, '5 members')).toBeVisible();
  await expect(getButton(owner, /Kitap Kulübü/)).toBeVisible();
  await expect(getButton(owner, /Masa 4/)).toBeHidden();
});

test('a message is reported from its options', async ({ openApp, server }) => {
  const page = await openApp('vip', GALA_THREAD);
  await getBubble(page, 'I am. Meet at the pier?').click();
  await getButton(page, 'Report message').click();
  await getText(page, 'Spam or advertising').click();
  await getButton(page, 'Send report').click();
  const reportQuery = server.firestore.collection('reports').where('targetId', '==', 'gala-table-4');
  await expect.poll(async () => (await reportQuery.get()).size).toBe(1);
});

test('an event link opens in the app, and a draft stays', async ({ openApp }) => {
  const page = await openApp('standard', GALA_THREAD);
  await getField(page, 'Message').fill('Gold shoes or');
  await page.getByRole('link', { name: /event\// }).click();
  await expect(page.getByRole('heading', { name: SAMPLE_EVENTS.gala.title })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getField(page, 'Message')).toHaveValue('Gold shoes or');
  await getButton(page, 'Back').click();
  await selectTab(page, 'Chat');
  await expect(getText(page, 'Draft: Gold shoes or')).toBeVisible();
});

test('a long thread opens at its first unread message and loads older pages without a jump', async ({
  openApp,
  server,
}) => {
  const { conversationId } = await callAs('vip', createConversationContract, {
    kind: 'group',
    name: 'Runners',
    memberIds: ['hannah'],
  });
  const messages = buildMessageSequence(75, { conversationId, senderId: 'elif' });
  await writeDocuments(server.firestore, getMessageCollection(conversationId), messages);
  await server.firestore
    .doc(`conversations/${conversationId}/participants/hannah`)
    .update({ lastReadAt: messages[54].createdAt });
  const page = await openApp('newcomer', {
    path: `/chat/${conversationId}`,
    viewport: { width: 390, height: 600 },
  });
  await expect(getText(page, 'New messages')).toBeInViewport();
  await expect(getBubble(page, 'Message 75')).not.toBeInViewport();

  // Holding the page's request back makes the position measurable before and after it arrives.
  let releaseRequests;
  const requestGate = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(/Listen\/channel/, (route) => requestGate.then(() => route.continue()));
  const scrollUpTo = (locator) =>
    expect(async () => {
      await page.getByTestId('message-list').hover();
      await page.mouse.wheel(0, -2000);
      await expect(locator).toBeInViewport({ ratio: 1, timeout: 500 });
    }).toPass({ timeout: 30_000 });
  const olderPageButton = getButton(page, 'Show earlier messages');
  await scrollUpTo(olderPageButton);
  const readAnchorOffset = async () => (await getBubble(page, 'Message 48').boundingBox()).y;
  const expectedOffset = await readAnchorOffset();
  releaseRequests();
  await expect(olderPageButton).not.toBeInViewport();
  await expect.poll(readAnchorOffset).toBeCloseTo(expectedOffset, -0.5);

  await getButton(page, 'Group details').click();
  await getText(page, 'Group owner').first().waitFor();
  await getButton(page, 'Back').click();
  await expect(getBubble(page, 'Message 48')).toBeInViewport();

  await scrollUpTo(getBubble(page, 'Message 1'));
  await getButton(page, 'Go to the latest message').click();
  await expect(getBubble(page, 'Message 75')).toBeInViewport();
  await scrollUpTo(getBubble(page, 'Message 1'));
  await sendText(page, 'Caught up');
  await expect(getBubble(page, 'Caught up')).toBeInViewport();
});
