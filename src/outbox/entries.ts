import type { ApiErrorCode } from '../api/errors';
import type { Language } from '../api/types';

interface BaseEntry {
  id: string;
  /** Why the server refused the entry. It is not sent again until the user retries it. */
  errorCode?: ApiErrorCode;
}

/** Its `id` is the message's `clientMessageId`. */
export interface QueuedMessage extends BaseEntry {
  kind: 'message';
  roomId: string;
  text: string;
  createdAt: string;
}

export interface QueuedReadMarker extends BaseEntry {
  kind: 'readMarker';
  roomId: string;
  seq: number;
  /** The server's unread count for the room when the user read it. */
  readCount: number;
}

export interface QueuedLanguage extends BaseEntry {
  kind: 'language';
  language: Language;
}

export type OutboxEntry = QueuedMessage | QueuedReadMarker | QueuedLanguage;

/** Entries of one queue are sent in order, one at a time. Queues do not wait for each other. */
export function getQueueKey(entry: OutboxEntry): string {
  return 'roomId' in entry ? `${entry.kind}/${entry.roomId}` : entry.kind;
}

/**
 * Reports whether the entry sets a value in the background. Such an entry replaces the earlier
 * ones of its queue, and is dropped when refused, since the user has nothing to retry.
 */
export function isBackgroundEntry(entry: OutboxEntry): boolean {
  return entry.kind === 'readMarker' || entry.kind === 'language';
}
