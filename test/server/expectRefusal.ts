import { expect } from 'vitest';

import type { RefusalReason } from '@domain/refusals';

export async function expectRefusal(call: Promise<unknown>, reason: RefusalReason) {
  await expect(call).rejects.toMatchObject({ details: { reason } });
}
