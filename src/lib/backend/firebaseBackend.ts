import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import {
  addDoc,
  collection,
  collectionGroup,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import type { QuerySpec, StoredDocument } from '@domain/collection';

import type { Backend } from './backend';
import type { FirebaseClient } from './firebaseClient';
import { addStallRecovery } from './stallRecovery';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function createQuery<Model extends StoredDocument>(firestore: Firestore, spec: QuerySpec<Model>): Query {
  return query(
    (spec.collection.isGroup ? collectionGroup : collection)(firestore, spec.collection.path),
    ...(spec.filters ?? []).map((filter) => where(...filter)),
    ...(spec.orderBy ?? []).map((ordering) => orderBy(...ordering)),
    ...(spec.startAfter === undefined ? [] : [startAfter(...spec.startAfter)]),
    limit(spec.limit),
  );
}

function readDocument(snapshot: DocumentSnapshot): StoredDocument | null {
  return snapshot.exists() && !snapshot.metadata.hasPendingWrites
    ? { ...snapshot.data(), id: snapshot.id }
    : null;
}

/** Decodes only the documents that changed since the previous snapshot. */
function createIncrementalReader(): (snapshot: QuerySnapshot) => StoredDocument[] {
  const documents: (StoredDocument | null)[] = [];
  return (snapshot) => {
    for (const { oldIndex, newIndex, doc: changedDocument } of snapshot.docChanges(LISTEN_OPTIONS)) {
      if (oldIndex !== -1) documents.splice(oldIndex, 1);
      if (newIndex !== -1) documents.splice(newIndex, 0, readDocument(changedDocument));
    }
    return documents.filter((document) => document !== null);
  };
}

/** `createClient` runs at the first operation, which keeps Firebase off the start-up path. */
export function createFirebaseBackend(createClient: () => FirebaseClient): Backend {
  let client: FirebaseClient | undefined;
  const getClient = (): FirebaseClient => (client ??= createClient());

  return addStallRecovery({
    callFunction: async (name, data, timeoutMs) =>
      (await httpsCallable(getClient().functions, name, { timeout: timeoutMs })(data)).data,
    subscribeToQuery(spec, observer) {
      const readDocuments = createIncrementalReader();
      return onSnapshot(
        createQuery(getClient().firestore, spec),
        LISTEN_OPTIONS,
        (snapshot) => observer.onSnapshot(readDocuments(snapshot), snapshot.metadata.fromCache),
        observer.onError,
      );
    },
    subscribeToDocument: (path, observer) =>
      onSnapshot(
        doc(getClient().firestore, path),
        LISTEN_OPTIONS,
        (snapshot) => observer.onSnapshot(readDocument(snapshot), snapshot.metadata.fromCache),
        observer.onError,
      ),
    fetchQuery: async (spec) =>
      (await getDocsFromServer(createQuery(getClient().firestore, spec))).docs.flatMap(
        (snapshot) => readDocument(snapshot) ?? [],
      ),
    fetchDocument: async (path) => readDocument(await getDocFromServer(doc(getClient().firestore, path))),
    async addDocument(collectionPath, fields) {
      await addDoc(collection(getClient().firestore, collectionPath), {
        ...fields,
        createdAt: serverTimestamp(),
      });
    },
    subscribeToAuth: (onChange) =>
      onAuthStateChanged(getClient().auth, (user) => onChange(user?.uid ?? null)),
    signInWithPassword: async (email, password) =>
      (await signInWithEmailAndPassword(getClient().auth, email, password)).user.uid,
    signInWithToken: async (customToken) =>
      (await signInWithCustomToken(getClient().auth, customToken)).user.uid,
    signOut: () => signOut(getClient().auth),
    async getIdToken() {
      const { auth } = getClient();
      await auth.authStateReady();
      return auth.currentUser?.getIdToken() ?? null;
    },
    async resetConnection() {
      await disableNetwork(getClient().firestore);
      await enableNetwork(getClient().firestore);
    },
  });
}
