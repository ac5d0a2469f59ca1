import { readFile } from 'node:fs/promises';

import { TEST_LOGINS } from '@dev/testLogins';
import { formatMemberNumber } from '@domain/members/memberNumber';

import { enterEmailCode, refuseStaleSignIn } from '../support/auth';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';
import { waitForMail } from '../support/mail';

test('a member changes her name and photo, and removing the photo deletes it', async ({
  openApp,
  server,
}) => {
  const page = await openApp('standard', { path: '/profile' });
  await getButton(page, 'Edit profile').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(getButton(page, 'Change')).toBeEnabled();
  await getField(page, 'First name').fill(' Defne  Su ');
  await getButton(page, 'Save').click();
  await expect(getText(page, /^Saved$/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Defne Su' })).toBeVisible();

  const photoUrl = (await server.firestore.doc('profiles/defne').get()).get('photoUrl');
  const hasPhotoDocument = async () =>
    (await server.firestore.doc(photoUrl.replace('://', '/')).get()).exists;
  expect(await hasPhotoDocument()).toBe(true);
  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Save').click();
  await expect.poll(hasPhotoDocument).toBe(false);
});

test('a member and an admin see the same member number', async ({ openApp }) => {
  const { id } = TEST_LOGINS.standard;
  const expectedText = `No. ${formatMemberNumber(id)}`;
  await expect(getText(await openApp('standard', { path: '/profile' }), expectedText)).toBeVisible();
  await expect(getText(await openApp('admin', { path: `/admin/members/${id}` }), expectedText)).toBeVisible();
});

for (const loginName of ['standard', 'pending', 'suspended'] as const) {
  test(`a ${loginName} member downloads her data and deletes her account`, async ({ openApp, server }) => {
    const { id, email, firstName } = TEST_LOGINS[loginName];
    const page = await openApp(loginName, { path: '/profile' });
    const download = page.waitForEvent('download');
    await getButton(page, /^Download my data/).click();
    expect(JSON.parse(await readFile(await (await download).path(), 'utf8')).member).toMatchObject({ email });

    await getButton(page, 'Delete my account').click();
    await expect(getText(page, 'What you’ll lose')).toBeVisible();
    await getButton(page, 'Delete my account').click();
    await getButton(page, 'Delete for good').click();

    await expect(getText(page, 'Your account is deleted.')).toBeVisible();
    await expect(getField(page, 'Email')).toBeVisible();
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(firstName);
    expect((await server.firestore.doc(`members/${id}`).get()).exists).toBe(false);
    await waitForMail(email, /account is deleted/);
  });
}

test('deletion after an old sign-in waits until she has confirmed her identity', async ({
  openApp,
  server,
}) => {
  const { id, email } = TEST_LOGINS.newcomer;
  const hasAccount = async () => (await server.firestore.doc(`members/${id}`).get()).exists;
  const page = await openApp('newcomer', { path: '/account/delete' });
  const sheet = page.getByRole('dialog', { name: 'Confirm it’s you' });
  async function requestDeletion() {
    await refuseStaleSignIn(page, 'deleteAccount');
    await getButton(page, 'Delete my account').click();
    await getButton(page, 'Delete for good').click();
  }

  await requestDeletion();
  await sheet.getByRole('button', { name: 'Cancel' }).click();
  await requestDeletion();
  await sheet.getByRole('button', { name: 'Email me a code' }).click();
  await getField(page, '6-digit code').waitFor();
  expect(await hasAccount()).toBe(true);
  await enterEmailCode(page, email);

  await expect(getText(page, 'Your account is deleted.')).toBeVisible();
  await expect(getField(page, 'Email')).toBeVisible();
  expect(await hasAccount()).toBe(false);
});

test('an admin deletes an account on request, which signs its owner out', async ({ openApp }) => {
  const page = await openApp('newcomer');
  const adminPage = await openApp('admin', { path: `/admin/members/${TEST_LOGINS.newcomer.id}` });
  await getButton(adminPage, /^Delete account/).click();
  await getButton(adminPage, 'Delete for good').click();

  await expect(getText(adminPage, 'Account deleted')).toBeVisible();
  await expect(getText(adminPage, 'This account no longer exists')).toBeVisible();
  await expect(getField(page, 'Email')).toBeVisible();
});
