import { z } from 'zod';

import { defineCallable } from '../callable';

/** Several times the length of an App Store signed transaction with its certificate chain. */
export const MAX_RECEIPT_LENGTH = 32_768;

export const verifyPurchaseContract = defineCallable({
  name: 'verifyPurchase',
  access: 'member',
  input: z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
  output: z.object({ isActive: z.boolean() }),
});
