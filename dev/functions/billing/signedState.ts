import { createHmac } from 'node:crypto';

import { storeSubscriptionSchema, type StoreSubscription } from '@domain/vip/subscription';
import type { StoreNotificationRequest } from '@server/lib/providers/billing';

const SIGNING_KEY = 'dev-store-signing-key';

function appendSignature(payload: string): string {
  return `${payload}.${createHmac('sha256', SIGNING_KEY).update(payload).digest('base64url')}`;
}

export function createReceipt(state: StoreSubscription): string {
  return appendSignature(Buffer.from(JSON.stringify(state)).toString('base64url'));
}

export function createNotification(state: StoreSubscription): StoreNotificationRequest {
  return { rawBody: Buffer.from(createReceipt(state)), headers: { 'content-type': 'text/plain' } };
}

export function verifySignedState(signedText: string): StoreSubscription | null {
  const [payload = ''] = signedText.split('.');
  if (signedText !== appendSignature(payload)) return null;
  return storeSubscriptionSchema.parse(JSON.parse(Buffer.from(payload, 'base64url').toString()));
}
