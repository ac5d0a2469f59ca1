import { expect } from '@playwright/test';

import { testEnvironment } from '@test/environment';

interface ReceivedMail {
  to: { address: string }[];
  subject: string;
  text: string;
  html: string;
}

export async function listMail(recipient: string) {
  const messages: ReceivedMail[] = await (await fetch(`${testEnvironment.inboxOrigin}/api/email`)).json();
  return messages.filter(({ to }) => to.some(({ address }) => address === recipient));
}

/** Waits for maildev to receive a matching message over SMTP, and returns the newest. */
export async function waitForMail(recipient: string, subjectPattern = /./) {
  const findMail = async () =>
    (await listMail(recipient)).findLast(({ subject }) => subjectPattern.test(subject));
  await expect.poll(findMail).toBeDefined();
  return (await findMail())!;
}
