import { grantsVip, type StoreSubscription } from '@domain/vip/subscription';
import { receiveStoreNotification } from '@server/features/vip/receiveStoreNotification';
import type { CallerContext, Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';

import type {
  listFakeReceiptsContract,
  purchaseFakeSubscriptionContract,
  simulateStoreEventContract,
} from './contracts';
import { applyStoreEvent, createStoreSubscription, fakeStoreCollection } from './fakeStore';
import { createNotification, createReceipt } from './signedState';

async function readState({ firestore, caller }: CallerContext): Promise<StoreSubscription | undefined> {
  return (await getReference(firestore, fakeStoreCollection, caller.id).get()).data();
}

async function writeState({ firestore, caller }: CallerContext, state: StoreSubscription): Promise<void> {
  await getReference(firestore, fakeStoreCollection, caller.id).set({ ...state, id: caller.id });
}

export const listFakeReceipts: Handler<typeof listFakeReceiptsContract> = async (context) => {
  const state = await readState(context);
  return { receipts: state && grantsVip(state, context.getCurrentTime()) ? [createReceipt(state)] : [] };
};

export const purchaseFakeSubscription: Handler<typeof purchaseFakeSubscriptionContract> = async (context) => {
  const [currentReceipt] = (await listFakeReceipts(context, {})).receipts;
  if (currentReceipt !== undefined) return { receipt: currentReceipt };
  const state = createStoreSubscription(context.getCurrentTime());
  await writeState(context, state);
  return { receipt: createReceipt(state) };
};

export const simulateStoreEvent: Handler<typeof simulateStoreEventContract> = async (
  context,
  { event, isNotificationLost },
) => {
  const previousState = await readState(context);
  if (previousState === undefined) return { hasSubscription: false };
  const state = applyStoreEvent(previousState, event, context.getCurrentTime());
  await writeState(context, state);
  // Called in process, because the emulator runs one function at a time.
  if (!isNotificationLost) await receiveStoreNotification(context, createNotification(state));
  return { hasSubscription: true };
};
