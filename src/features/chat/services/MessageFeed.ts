import type { Unsubscribe } from '@/lib/backend/backend';
import { fetchQuery, subscribeToQuery } from '@/lib/backend/documents';
import { logError } from '@/lib/logging';
import { compareMessages, type Message } from '@domain/chat/message';
import {
  buildNewestMessagesQuery,
  buildOlderMessagesQuery,
  buildRecentTombstonesQuery,
  MESSAGE_PAGE_SIZE,
} from '@domain/chat/queries';

/** A longer gap restarts the history at the newest messages. */
const MAX_BACKFILL_PAGE_COUNT = 5;

export interface MessageHistory {
  /** Oldest first and without a gap. */
  messages: readonly Message[];
  hasOlderMessages: boolean;
  /** Changes when the history is replaced rather than extended. */
  historyKey: string;
}

/** The outbox's one pending write takes a slot of the page, but is omitted from it. */
function isPageFull(page: readonly Message[]): boolean {
  return page.length >= MESSAGE_PAGE_SIZE - 1;
}

/** `page` is newest first, as the queries return it. */
export function createHistory(page: readonly Message[]): MessageHistory {
  return { messages: [...page].reverse(), hasOlderMessages: isPageFull(page), historyKey: page[0]?.id ?? '' };
}

/** Listens to a conversation's newest page and loads older pages by cursor, so its length costs no reads. */
export class MessageFeed {
  private history: MessageHistory | null = null;
  private recentTombstones: readonly Message[] = [];
  /** A snapshot waits for the backfill of the one before it. */
  private snapshotQueue = Promise.resolve();
  private isClosed = false;
  private readonly unsubscribeFromNewestPage: Unsubscribe;
  private unsubscribeFromTombstones: Unsubscribe | null = null;

  constructor(
    private readonly conversationId: string,
    private readonly onHistory: (history: MessageHistory) => void,
    private readonly onError: (error: unknown) => void,
  ) {
    this.unsubscribeFromNewestPage = subscribeToQuery(
      buildNewestMessagesQuery(conversationId),
      (page) => {
        this.snapshotQueue = this.snapshotQueue.then(() => this.applyNewestPage(page)).catch(onError);
      },
      onError,
    );
  }

  async loadOlderMessages(): Promise<void> {
    const cursor = this.history?.messages[0];
    if (cursor === undefined || !this.history?.hasOlderMessages) return;
    const page = await this.fetchPageBefore(cursor);
    if (this.history.messages[0]?.id === cursor.id)
      this.publishHistory({ ...this.history, hasOlderMessages: page.length === MESSAGE_PAGE_SIZE }, page);
  }

  closeFeed(): void {
    this.isClosed = true;
    this.unsubscribeFromNewestPage();
    this.unsubscribeFromTombstones?.();
  }

  private fetchPageBefore({ createdAt, id }: Message): Promise<Message[]> {
    return fetchQuery(buildOlderMessagesQuery(this.conversationId, createdAt, id));
  }

  /** The oldest message of `page`, if messages may be missing between it and the history. */
  private findGapCursor(page: readonly Message[]): Message | undefined {
    const oldestMessage = isPageFull(page) ? page.at(-1) : undefined;
    const newestKnownMessage = this.history?.messages.at(-1);
    const hasOverlap =
      oldestMessage && newestKnownMessage && compareMessages(oldestMessage, newestKnownMessage) <= 0;
    return hasOverlap ? undefined : oldestMessage;
  }

  /** Extends `newestPage` back to the history. Returns `null` if that fails or takes too many pages. */
  private async backfillGap(newestPage: readonly Message[]): Promise<Message[] | null> {
    const messages = [...newestPage];
    let cursor = this.findGapCursor(newestPage);
    try {
      for (let pageCount = 0; cursor !== undefined && pageCount < MAX_BACKFILL_PAGE_COUNT; pageCount++) {
        const page = await this.fetchPageBefore(cursor);
        messages.push(...page);
        cursor = this.findGapCursor(page);
      }
    } catch (error) {
      logError(`Backfilling conversation ${this.conversationId}`, error);
    }
    return cursor === undefined ? messages : null;
  }

  private async applyNewestPage(page: readonly Message[]): Promise<void> {
    const addedMessages = this.history === null ? null : await this.backfillGap(page);
    if (this.history === null || addedMessages === null) this.publishHistory(createHistory(page), []);
    else this.publishHistory(this.history, addedMessages);
  }

  /** Deletions outside the newest page reach no other listener. */
  private subscribeToTombstones(): Unsubscribe {
    return subscribeToQuery(
      buildRecentTombstonesQuery(this.conversationId),
      (tombstones) => {
        this.recentTombstones = tombstones;
        if (this.history !== null && tombstones.length > 0) this.publishHistory(this.history, []);
      },
      this.onError,
    );
  }

  private publishHistory(history: MessageHistory, addedMessages: readonly Message[]): void {
    if (this.isClosed) return;
    const messagesById = new Map(
      [...history.messages, ...addedMessages].map((message) => [message.id, message]),
    );
    for (const tombstone of this.recentTombstones) {
      if (messagesById.has(tombstone.id)) messagesById.set(tombstone.id, tombstone);
    }
    this.history = { ...history, messages: [...messagesById.values()].sort(compareMessages) };
    this.onHistory(this.history);
    if (messagesById.size > MESSAGE_PAGE_SIZE)
      this.unsubscribeFromTombstones ??= this.subscribeToTombstones();
  }
}
