import {
  cancelOrderContract,
  createOrderContract,
  getRefundProgressContract,
  refundOrderContract,
} from '@domain/ticketing/contracts';
import { implementCallable, implementDeferredCallerCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { SEAT_FUNCTION_OPTIONS } from '../seats';
import { cancelOrder } from './cancelOrder';
import { createOrder } from './createOrder';
import { expireOrders } from './expireOrders';
import { getRefundProgress } from './getRefundProgress';
import { handlePaymentWebhook } from './paymentWebhook';
import { refundOrder } from './refundOrder';
import { retryRefunds } from './refundQueue';

export { readOrder, requireOrder } from './changeOrder';
export { failOrder, queueRefund } from './orderTransitions';
export { processPaymentWebhook } from './paymentWebhook';
export { sendRefunds } from './refundQueue';

export const ordersFeature: ServerFeature = {
  callables: [
    implementDeferredCallerCallable(createOrderContract, createOrder, SEAT_FUNCTION_OPTIONS),
    implementCallable(cancelOrderContract, cancelOrder, SEAT_FUNCTION_OPTIONS),
    implementCallable(refundOrderContract, refundOrder),
    implementCallable(getRefundProgressContract, getRefundProgress),
  ],
  httpEndpoints: [
    { name: 'handlePaymentWebhook', options: SEAT_FUNCTION_OPTIONS, handleRequest: handlePaymentWebhook },
  ],
  scheduledJobs: [
    { name: 'expireOrders', intervalMinutes: 1, run: expireOrders },
    { name: 'retryRefunds', intervalMinutes: 2, run: retryRefunds },
  ],
};
