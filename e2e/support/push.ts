import { expect, type Page } from '@playwright/test';

import { en } from '@/i18n/en';
import { buildMessage } from '@dev/seed/chatFactories';
import { writeDocuments } from '@dev/seed/seeder';
import { TEST_LOGINS } from '@dev/testLogins';
import { getMessageCollection } from '@domain/chat/message';
import { deviceTokenCollection } from '@domain/notifications/push';
import type { Dependencies } from '@server/lib/dependencies';
import { getCollection } from '@server/lib/firestore';

import { getButton, selectTab } from './locators';

export async function listTokenOwnerIds({ firestore }: Dependencies) {
  return (await getCollection(firestore, deviceTokenCollection).get()).docs.map(
    (token) => token.data().memberId,
  );
}

/** Grants the permission on the Chat tab, and waits until the server has the device's token. */
export async function enablePush(page: Page, server: Dependencies, text = en) {
  const tokenCount = (await listTokenOwnerIds(server)).length;
  await selectTab(page, text.common.tabs.Chat);
  await getButton(page, text.notifications.permission.accept).click();
  await getButton(page, 'Allow').click();
  await expect.poll(() => listTokenOwnerIds(server)).toHaveLength(tokenCount + 1);
}

/** Stores a message from the VIP login, which triggers its pushes. */
export function postMessage({ firestore }: Dependencies, body: string, conversationId = 'gala-table') {
  const message = buildMessage({ conversationId, senderId: TEST_LOGINS.vip.id, body });
  return writeDocuments(firestore, getMessageCollection(conversationId), [message]);
}
