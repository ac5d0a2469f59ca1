import type { QuerySpec, StoredDocument } from '@domain/collection';

export type Unsubscribe = () => void;

export interface SnapshotObserver<Value> {
  /** `isFromCache` marks a snapshot that the server has not confirmed, which may be empty or partial. */
  onSnapshot: (value: Value, isFromCache: boolean) => void;
  onError: (error: unknown) => void;
}

/** The Firebase operations that the app uses. Documents are not yet validated at this level. */
export interface Backend {
  callFunction: (name: string, data: unknown, timeoutMs: number) => Promise<unknown>;
  /** An unchanged document keeps its object identity between snapshots. Unacknowledged writes are omitted. */
  subscribeToQuery: <Model extends StoredDocument>(
    spec: QuerySpec<Model>,
    observer: SnapshotObserver<StoredDocument[]>,
  ) => Unsubscribe;
  subscribeToDocument: (path: string, observer: SnapshotObserver<StoredDocument | null>) => Unsubscribe;
  fetchQuery: <Model extends StoredDocument>(spec: QuerySpec<Model>) => Promise<StoredDocument[]>;
  fetchDocument: (path: string) => Promise<StoredDocument | null>;
  /** Adds a server `createdAt`. While offline the promise stays pending. */
  addDocument: (collectionPath: string, fields: Record<string, unknown>) => Promise<void>;
  subscribeToAuth: (onChange: (userId: string | null) => void) => Unsubscribe;
  /** Resolves to the user id, as does `signInWithToken`. */
  signInWithPassword: (email: string, password: string) => Promise<string>;
  signInWithToken: (customToken: string) => Promise<string>;
  signOut: () => Promise<void>;
  getIdToken: () => Promise<string | null>;
  /** Restarts Firestore's streams, which otherwise back off for up to a minute. */
  resetConnection: () => Promise<void>;
}
