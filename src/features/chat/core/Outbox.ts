import type { Backend, Unsubscribe } from '@/lib/backend/backend';
import { describeError, getErrorCode, isConnectionError, isRefusal, RefusalError } from '@/lib/errors';
import { logError, runInBackground } from '@/lib/logging';
import type { StoredValue } from '@/lib/storage/storedValue';
import { getMessageCollection } from '@domain/chat/message';
import { buildSentMessageQuery } from '@domain/chat/queries';

import type { OutboxEntry } from './outboxEntry';

type PickedImage = NonNullable<OutboxEntry['pickedImage']>;

interface OutboxDependencies {
  senderId: string;
  backend: Pick<Backend, 'addDocument' | 'fetchQuery'>;
  /** Accessed only while `isSenderSignedIn` returns true. */
  storedEntries: Pick<StoredValue<OutboxEntry[]>, 'getValue' | 'updateValue'>;
  isSenderSignedIn: () => boolean;
  isConnected: () => boolean;
  uploadImage: (image: PickedImage, conversationId: string) => Promise<string>;
  discardImage: (image: PickedImage) => void;
}

function isTransientError(error: unknown): boolean {
  return (
    isConnectionError(error) ||
    getErrorCode(error) === 'unauthenticated' ||
    isRefusal(error, 'sign_in_required')
  );
}

/**
 * Stores each of one member's messages exactly once, and in order within a conversation.
 * A conversation has at most one write in flight, and a write whose outcome is unknown is looked up before it repeats.
 */
export class Outbox {
  private readonly activeConversationIds = new Set<string>();
  private readonly inFlightMessageIds = new Set<string>();
  /** Entries known not to be on the server. Those restored after a restart never are. */
  private readonly unattemptedMessageIds = new Set<string>();
  private readonly sentListeners = new Set<(entry: OutboxEntry) => void>();

  constructor(private readonly dependencies: OutboxDependencies) {}

  /** Resolves when the entry is on disk. Sending does not wait for that. */
  async enqueueEntry(entry: OutboxEntry): Promise<void> {
    this.unattemptedMessageIds.add(entry.clientMessageId);
    const write = this.dependencies.storedEntries.updateValue((entries) => [...entries, entry]);
    this.flushEntries();
    await write;
  }

  retryEntry({ clientMessageId, conversationId }: OutboxEntry): void {
    this.patchEntries(
      (entry) =>
        entry.clientMessageId === clientMessageId ||
        (entry.conversationId === conversationId && entry.status === 'failed'),
      { status: 'queued' },
    );
    this.flushEntries();
  }

  /** Returns false for an entry in flight, because Firestore cannot cancel a write. */
  discardEntry(entry: OutboxEntry): boolean {
    if (this.inFlightMessageIds.has(entry.clientMessageId)) return false;
    this.removeEntry(entry);
    return true;
  }

  flushEntries(): void {
    for (const { conversationId } of this.listSendableEntries()) {
      if (!this.activeConversationIds.has(conversationId))
        runInBackground(`Sending to conversation ${conversationId}`, this.drainConversation(conversationId));
    }
  }

  /** `listener` runs when the server acknowledges a write, before its entry leaves the outbox. */
  subscribeToSentEntries(listener: (entry: OutboxEntry) => void): Unsubscribe {
    this.sentListeners.add(listener);
    return () => this.sentListeners.delete(listener);
  }

  private listSendableEntries(): OutboxEntry[] {
    const { isSenderSignedIn, isConnected, storedEntries } = this.dependencies;
    if (!isSenderSignedIn() || !isConnected()) return [];
    return storedEntries.getValue().filter(({ status }) => status !== 'refused');
  }

  private async drainConversation(conversationId: string): Promise<void> {
    const findNextEntry = (): OutboxEntry | undefined =>
      this.listSendableEntries().find((entry) => entry.conversationId === conversationId);
    this.activeConversationIds.add(conversationId);
    try {
      let entry = findNextEntry();
      while (entry !== undefined && (await this.attemptEntry(entry))) entry = findNextEntry();
    } finally {
      this.activeConversationIds.delete(conversationId);
    }
  }

  /** Returns whether the conversation's next entry may follow. */
  private async attemptEntry(entry: OutboxEntry): Promise<boolean> {
    const { clientMessageId, conversationId } = entry;
    this.inFlightMessageIds.add(clientMessageId);
    try {
      const isFirstAttempt = this.unattemptedMessageIds.delete(clientMessageId);
      if (isFirstAttempt || !(await this.isStored(entry))) await this.writeMessage(entry);
      this.removeEntry(entry);
      return true;
    } catch (error) {
      logError(`Sending message ${clientMessageId}`, error);
      if (!isTransientError(error)) {
        this.patchEntries((other) => other.clientMessageId === clientMessageId, {
          status: 'refused',
          refusalMessage: error instanceof RefusalError ? describeError(error) : undefined,
          // The upload can expire before she retries.
          imageUrl: null,
        });
        return true;
      }
      this.patchEntries((other) => other.conversationId === conversationId && other.status === 'queued', {
        status: 'failed',
      });
      return false;
    } finally {
      this.inFlightMessageIds.delete(clientMessageId);
    }
  }

  private async isStored({ conversationId, clientMessageId }: OutboxEntry): Promise<boolean> {
    const { backend, senderId } = this.dependencies;
    return (
      (await backend.fetchQuery(buildSentMessageQuery(conversationId, senderId, clientMessageId))).length > 0
    );
  }

  private async resolveImageUrl(entry: OutboxEntry): Promise<string | null> {
    if (entry.imageUrl !== null || entry.pickedImage === null) return entry.imageUrl;
    const imageUrl = await this.dependencies.uploadImage(entry.pickedImage, entry.conversationId);
    this.patchEntries((other) => other.clientMessageId === entry.clientMessageId, { imageUrl });
    return imageUrl;
  }

  private async writeMessage(entry: OutboxEntry): Promise<void> {
    const { backend, senderId } = this.dependencies;
    const { conversationId, clientMessageId, body } = entry;
    const imageUrl = await this.resolveImageUrl(entry);
    const fields = {
      conversationId,
      senderId,
      body,
      clientMessageId,
      ...(imageUrl !== null && { imageUrl }),
    };
    try {
      await backend.addDocument(getMessageCollection(conversationId).path, fields);
    } catch (error) {
      // When an acknowledgement is lost, the SDK repeats the write and the rules reject it as an update.
      if (!(await this.isStored(entry))) throw error;
    }
    for (const listener of this.sentListeners) listener({ ...entry, imageUrl, pickedImage: null });
  }

  private removeEntry({ clientMessageId, pickedImage }: OutboxEntry): void {
    this.updateEntries((entries) => entries.filter((entry) => entry.clientMessageId !== clientMessageId));
    if (pickedImage !== null) this.dependencies.discardImage(pickedImage);
  }

  private patchEntries(isMatch: (entry: OutboxEntry) => boolean, patch: Partial<OutboxEntry>): void {
    this.updateEntries((entries) =>
      entries.map((entry) => (isMatch(entry) ? { ...entry, ...patch } : entry)),
    );
  }

  /** After a sign-out the entries stay as they are, and her next sign-in looks their outcome up. */
  private updateEntries(computeEntries: (entries: OutboxEntry[]) => OutboxEntry[]): void {
    const { isSenderSignedIn, storedEntries } = this.dependencies;
    if (isSenderSignedIn()) runInBackground('Storing the outbox', storedEntries.updateValue(computeEntries));
  }
}
