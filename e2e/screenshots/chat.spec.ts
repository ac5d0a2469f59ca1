import { blockMemberContract } from '@domain/moderation/contracts';

import { callAs } from '../support/api';
import { chooseImage } from '../support/images';
import { getButton, getField, getText } from '../support/locators';
import { defineTour } from '../support/screenshots';

defineTour('chat thread', async ({ openApp, captureScreen, text: { chat, common } }) => {
  const page = await openApp('standard', { path: '/chat' });
  await getText(page, 'Amara').waitFor();
  await captureScreen(page, 'chat-list');

  await getButton(page, /Gala table 4/).click();
  await getText(page, chat.thread.newMessages).waitFor();
  await captureScreen(page, 'chat-thread');
  await getText(page, 'See you all soon!').click();
  await captureScreen(page, 'chat-message-options');
  await getButton(page, common.close).click();

  await page.context().setOffline(true);
  await getField(page, chat.composer.label).fill('Save me a seat by the window');
  await getButton(page, chat.composer.send).click();
  await getButton(page, chat.message.notSentRetry).waitFor();
  await captureScreen(page, 'chat-thread-offline');
  await getText(page, 'Save me a seat').click();
  await captureScreen(page, 'chat-unsent-options');
  await getButton(page, common.close).click();

  await chooseImage(getButton(page, chat.composer.addPhoto));
  await getButton(page, chat.composer.removePhoto).waitFor();
  await getField(page, chat.composer.label).fill('The ferry was late again. '.repeat(78));
  await captureScreen(page, 'chat-composer');
  await getField(page, chat.composer.label).clear();
  await getButton(page, chat.composer.send).click();
  await page.context().setOffline(false);
  await getButton(page, chat.message.notSentRetry).first().waitFor({ state: 'hidden' });
  await getText(page, 'Save me a seat').click();
  await getButton(page, chat.message.delete).click();
  await getButton(page, common.delete).click();
  await getText(page, chat.message.deleted).waitFor();
  await captureScreen(page, 'chat-thread-deleted');
});

defineTour('chat groups', async ({ openApp, captureScreen, text: { chat, common } }) => {
  const page = await openApp('standard', { path: '/chat/gala-table/details' });
  await getText(page, 'Priya').waitFor();
  await captureScreen(page, 'chat-group-details');
  await getButton(page, chat.group.addMembers).click();
  await page.getByRole('checkbox', { name: 'Burcu' }).click();
  await captureScreen(page, 'chat-add-members');

  await page.goto('/chat');
  await getButton(page, /Amara/).click();
  await getText(page, chat.thread.newMessages).waitFor();
  await captureScreen(page, 'chat-private-thread');
  await getField(page, chat.composer.label).fill('Tuesday is difficult for me');
  await getButton(page, chat.details.title.private).click();
  await captureScreen(page, 'chat-private-details');
  await callAs('standard', blockMemberContract, { memberId: 'amara-okafor' });
  await getButton(page, common.back).click();
  await getText(page, chat.thread.blocked).waitFor();
  await captureScreen(page, 'chat-thread-blocked');
  await getText(page, 'Tuesday is difficult').click();
  await captureScreen(page, 'chat-draft-options');
});

defineTour('first conversation', async ({ openApp, captureScreen, text: { chat } }) => {
  const page = await openApp('newcomer', { path: '/chat/gala-table' });
  await getText(page, chat.unavailable.title).waitFor();
  await captureScreen(page, 'chat-unavailable');
  await getButton(page, chat.unavailable.action).click();
  await getText(page, chat.list.emptyTitle).waitFor();
  await captureScreen(page, 'chat-list-empty');

  await getButton(page, chat.list.start).click();
  await getText(page, 'Amara').waitFor();
  await captureScreen(page, 'chat-new');
  await page.getByRole('tab', { name: chat.new.kinds.group }).click();
  for (const name of ['Amara', 'Burcu']) await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'chat-new-group');
  await getButton(page, chat.new.continue_other.replace('{{count}}', '2')).click();
  await getField(page, chat.group.nameLabel).fill('Sunday walkers');
  await captureScreen(page, 'chat-group-name');
  await getButton(page, chat.new.create).click();
  await getText(page, chat.thread.emptyTitle).waitFor();
  await captureScreen(page, 'chat-thread-empty');
});
