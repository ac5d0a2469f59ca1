import { z } from 'zod';

import { defineCallable } from '@domain/callable';
import { emptySchema, idSchema } from '@domain/fields';
import { processPaymentWebhook, readOrder, requireOrder } from '@server/features/orders';
import type { Handler } from '@server/lib/callable';
import { createRefusal } from '@server/lib/refusal';

import { createSignedWebhook, paymentOutcomeSchema } from './fakePaymentProcessor';

export const completeFakePaymentContract = defineCallable({
  name: 'completeFakePayment',
  access: 'guest',
  input: z.object({ orderId: idSchema, outcome: paymentOutcomeSchema }),
  output: emptySchema,
});

export const completeFakePayment: Handler<typeof completeFakePaymentContract> = async (
  context,
  { orderId, outcome },
) => {
  const { processorRef, amountMinor, currency } = requireOrder(orderId, await readOrder(context, orderId));
  if (processorRef === null) throw createRefusal('checkout_failed', `Order ${orderId} has no checkout.`);
  await processPaymentWebhook(
    context,
    createSignedWebhook({ orderId, outcome, processorRef, amountMinor, currency }),
  );
  return {};
};
