import { randomUUID } from 'node:crypto';

import type { Backend, SnapshotObserver } from '@/lib/backend/backend';
import type { CallableContract, CallableRequest } from '@domain/callable';
import type { CollectionDefinition, QuerySpec, StoredDocument } from '@domain/collection';
import type { RefusalReason } from '@domain/refusals';

type Fields = StoredDocument & Record<string, unknown>;

function compareValues(left: unknown, right: unknown) {
  const [leftValue, rightValue] = [left, right].map((value) => value?.valueOf() as number);
  return leftValue === rightValue ? 0 : leftValue! < rightValue! ? -1 : 1;
}

const OPERATORS: Record<string, (fieldValue: unknown, operand: unknown) => boolean> = {
  '==': (fieldValue, operand) => compareValues(fieldValue, operand) === 0,
  '<': (fieldValue, operand) => fieldValue !== null && compareValues(fieldValue, operand) < 0,
  '<=': (fieldValue, operand) => fieldValue !== null && compareValues(fieldValue, operand) <= 0,
  '>': (fieldValue, operand) => fieldValue !== null && compareValues(fieldValue, operand) > 0,
  '>=': (fieldValue, operand) => fieldValue !== null && compareValues(fieldValue, operand) >= 0,
  in: (fieldValue, operand) => (operand as unknown[]).includes(fieldValue),
  'array-contains': (fieldValue, operand) => (fieldValue as unknown[]).includes(operand),
};

export function createFirebaseError(code: string) {
  return Object.assign(new Error(code), { code });
}

export function createRefusalResponse(reason: RefusalReason, values?: object) {
  return Object.assign(createFirebaseError('functions/failed-precondition'), { details: { reason, values } });
}

/** An in-memory `Backend` without rules. Wrap changes made while the app is mounted in `act`. */
export class FakeBackend implements Backend {
  private readonly documents = new Map<string, Fields>();
  private readonly handlers = new Map<string, (input: never) => unknown>();
  private readonly authListeners = new Set<(userId: string | null) => void>();
  readonly snapshotListeners = new Set<() => void>();
  private isReachable = true;

  constructor(private userId: string | null = null) {}

  setDocuments<Model extends StoredDocument>(
    { path }: CollectionDefinition<Model>,
    documents: readonly Model[],
  ) {
    for (const document of documents) this.documents.set(`${path}/${document.id}`, { ...document } as Fields);
    this.notifyListeners();
  }

  deleteDocument({ path }: { path: string }, documentId: string) {
    this.documents.delete(`${path}/${documentId}`);
    this.notifyListeners();
  }

  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    this.notifyListeners();
  }

  setUser(userId: string | null) {
    this.userId = userId;
    this.authListeners.forEach((listener) => listener(userId));
  }

  /** Returns the mock that receives each request, after the contract has accepted it. */
  mockCallable<Contract extends CallableContract>(
    contract: Contract,
    handler: (input: CallableRequest<Contract>) => unknown = () => ({}),
  ) {
    const mockHandler = jest.fn(handler);
    this.handlers.set(contract.name, (input) => {
      contract.input.parse(input);
      return mockHandler(input);
    });
    return mockHandler;
  }

  async callFunction(name: string, data: unknown) {
    const handler = this.handlers.get(name);
    if (!this.isReachable) throw createFirebaseError('functions/internal');
    if (handler === undefined) throw createFirebaseError(`functions/not-found (${name})`);
    return JSON.parse(JSON.stringify(await handler(data as never)));
  }

  subscribeToQuery<Model extends StoredDocument>(
    spec: QuerySpec<Model>,
    observer: SnapshotObserver<StoredDocument[]>,
  ) {
    return this.addSnapshotListener(observer, () => this.runQuery(spec), []);
  }

  subscribeToDocument(path: string, observer: SnapshotObserver<StoredDocument | null>) {
    return this.addSnapshotListener(observer, () => this.documents.get(path) ?? null, null);
  }

  async fetchQuery<Model extends StoredDocument>(spec: QuerySpec<Model>) {
    if (!this.isReachable) throw createFirebaseError('unavailable');
    return this.runQuery(spec);
  }

  async fetchDocument(path: string) {
    if (!this.isReachable) throw createFirebaseError('unavailable');
    return this.documents.get(path) ?? null;
  }

  addDocument = jest.fn(async (collectionPath: string, fields: Record<string, unknown>) => {
    const id = randomUUID();
    this.documents.set(`${collectionPath}/${id}`, { ...fields, id, createdAt: new Date() });
    this.notifyListeners();
  });

  subscribeToAuth(listener: (userId: string | null) => void) {
    this.authListeners.add(listener);
    listener(this.userId);
    return () => void this.authListeners.delete(listener);
  }

  signInWithPassword = jest.fn(async (email: string) => {
    const member = [...this.documents.values()].find((document) => document.email === email);
    if (member === undefined) throw createFirebaseError('auth/invalid-credential');
    return this.signInWithToken(member.id);
  });

  /** The token is the user id. */
  async signInWithToken(customToken: string) {
    this.setUser(customToken);
    return customToken;
  }

  signOut = jest.fn(async () => this.setUser(null));
  getIdToken = async () => this.userId && `id-token-${this.userId}`;
  resetConnection = jest.fn(async () => undefined);

  private notifyListeners() {
    [...this.snapshotListeners].forEach((listener) => listener());
  }

  /** While unreachable it reports an empty cache, as Firestore does after a cold start. */
  private addSnapshotListener<Value>(
    observer: SnapshotObserver<Value>,
    readValue: () => Value,
    emptyValue: Value,
  ) {
    let previousState: string | undefined;
    const listener = () => {
      const value = this.isReachable ? readValue() : emptyValue;
      const state = JSON.stringify([value, this.isReachable]);
      if (!this.snapshotListeners.has(listener) || state === previousState) return;
      previousState = state;
      observer.onSnapshot(value, !this.isReachable);
    };
    this.snapshotListeners.add(listener);
    void Promise.resolve().then(listener);
    return () => void this.snapshotListeners.delete(listener);
  }

  private runQuery<Model extends StoredDocument>({
    collection,
    filters = [],
    orderBy = [],
    startAfter,
    limit,
  }: QuerySpec<Model>) {
    const readField = (document: Fields, field: string) => document[field === '__name__' ? 'id' : field];
    const readSortKey = (document: Fields) => orderBy.map(([field]) => readField(document, field));
    const compareKeys = (left: readonly unknown[], right: readonly unknown[]) =>
      orderBy
        .map(
          ([, direction], index) => compareValues(left[index], right[index]) * (direction === 'asc' ? 1 : -1),
        )
        .find(Boolean) ?? 0;
    return [...this.documents]
      .flatMap(([path, document]) =>
        `/${path}`.endsWith(`/${collection.path}/${document.id}`) ? [document] : [],
      )
      .filter((document) =>
        filters.every(([field, operator, operand]) =>
          OPERATORS[operator]!(readField(document, field), operand),
        ),
      )
      .filter((document) => startAfter === undefined || compareKeys(readSortKey(document), startAfter) > 0)
      .sort((left, right) => compareKeys(readSortKey(left), readSortKey(right)))
      .slice(0, limit);
  }
}
