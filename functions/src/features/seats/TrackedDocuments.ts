import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CollectionDefinition, StoredDocument } from '@domain/collection';
import { getCollection, readDocumentsById } from '@server/lib/firestore';

/** The documents of one collection that a transaction has read, with its uncommitted changes applied. */
export class TrackedDocuments<Model extends StoredDocument> {
  private readonly documents = new Map<string, Model>();
  private readonly changedIds = new Set<string>();

  /** `onChange` receives -1 for each version that a change replaces, and 1 for each that it adds. */
  constructor(
    private readonly collection: CollectionDefinition<Model>,
    private readonly onChange?: (document: Model, increment: 1 | -1) => void,
  ) {}

  /** A stored version never replaces an uncommitted change. */
  addStoredDocuments(storedDocuments: Iterable<Model>): void {
    for (const document of storedDocuments) {
      if (!this.changedIds.has(document.id)) this.documents.set(document.id, document);
    }
  }

  /** Reads the documents that are not loaded yet, and returns those of them that exist. */
  async loadDocuments(
    firestore: Firestore,
    transaction: Transaction,
    documentIds: string[],
  ): Promise<Model[]> {
    const unloadedIds = documentIds.filter((documentId) => !this.documents.has(documentId));
    const documents = [
      ...(await readDocumentsById(firestore, this.collection, unloadedIds, transaction)).values(),
    ];
    this.addStoredDocuments(documents);
    return documents;
  }

  getDocument(documentId: string): Model | undefined {
    return this.documents.get(documentId);
  }

  listDocuments(isMatch: (document: Model) => boolean = () => true): Model[] {
    return [...this.documents.values()].filter(isMatch);
  }

  setDocument(document: Model): void {
    this.deleteDocument(document.id);
    this.documents.set(document.id, document);
    this.onChange?.(document, 1);
  }

  deleteDocument(documentId: string): void {
    const document = this.documents.get(documentId);
    if (document !== undefined) this.onChange?.(document, -1);
    this.documents.delete(documentId);
    this.changedIds.add(documentId);
  }

  /** `sharedFields` are added to every document that is written. */
  writeChanges(firestore: Firestore, transaction: Transaction, sharedFields?: Partial<Model>): void {
    const collection = getCollection(firestore, this.collection);
    for (const documentId of this.changedIds) {
      const document = this.documents.get(documentId);
      if (document === undefined) transaction.delete(collection.doc(documentId));
      else transaction.set(collection.doc(documentId), { ...document, ...sharedFields });
    }
  }
}
