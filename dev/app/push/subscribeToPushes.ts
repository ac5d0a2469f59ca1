import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  getFirestore,
  onSnapshot,
  orderBy,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';

import type { Unsubscribe } from '@/lib/backend/backend';
import { logError, runInBackground } from '@/lib/logging';

import { DEFAULT_PORTS, PROJECT_ID } from '../../environment';
import {
  recordedPushCollection,
  recordedPushSchema,
  type RecordedPush,
} from '../../functions/push/recordedPush';
import { getServedUrl } from '../servedUrl';

/** `wasQueued` marks a push that was sent while the app was not running. */
export type PushReceiver = (push: RecordedPush, wasQueued: boolean) => Promise<unknown>;

/** Listens as the emulator's owner, so it needs no security rule, no signed-in member and no function call. */
export function subscribeToPushes(token: string, receivePush: PushReceiver): Unsubscribe {
  const startedAt = new Date();
  const { hostname, port } = getServedUrl();
  const app = initializeApp({ projectId: PROJECT_ID }, `${token}-${startedAt.getTime()}`);
  const firestore = getFirestore(app);
  const firestorePort = DEFAULT_PORTS.firestore + Number(port) - DEFAULT_PORTS.web;
  connectFirestoreEmulator(firestore, hostname, firestorePort, { mockUserToken: 'owner' });

  const unsubscribe = onSnapshot(
    query(
      collection(firestore, recordedPushCollection.path),
      where('token', '==', token),
      where('isDelivered', '==', false),
      orderBy('sentAt'),
    ),
    (snapshot) => {
      for (const { doc } of snapshot.docChanges().filter(({ type }) => type === 'added')) {
        const push = recordedPushSchema.parse(doc.data());
        runInBackground(
          `Delivering push ${push.id}`,
          receivePush(push, push.sentAt < startedAt).then(() => updateDoc(doc.ref, { isDelivered: true })),
        );
      }
    },
    (error) => logError('The fake push listener', error),
  );
  return () => {
    unsubscribe();
    runInBackground('Closing the fake push connection', deleteApp(app));
  };
}
