import { expect } from '@playwright/test';

import { buildUnsentNoticesQuery } from '@domain/ticketing/queries';
import type { Dependencies } from '@server/lib/dependencies';
import { countDocuments } from '@server/lib/firestore';

/** Waits until the triggers have sent every event notice, so that none is delivered during the next test. */
export async function waitForNotices({ firestore }: Dependencies) {
  await expect.poll(() => countDocuments(firestore, buildUnsentNoticesQuery())).toBe(0);
}
