import type { ApiErrorCode } from '../api/errors';
import type { Language, Mention, MessagePreview } from '../api/types';
import type { StagedFile } from '../transfers/stagedFile';

interface BaseEntry {
  id: string;
  /** Why the server refused the entry. It is not sent again until the user retries it. */
  errorCode?: ApiErrorCode;
  /** Uploaded before the entry is sent, and kept on disk for as long as an entry lists them. */
  files?: StagedFile[];
}

export interface MessageOptions {
  mentions?: Mention[];
  replyTo?: MessagePreview;
  important?: boolean;
}

/** Its `id` is the message's `clientMessageId`. */
export interface QueuedMessage extends BaseEntry, MessageOptions {
  kind: 'message';
  roomId: string;
  text: string;
  createdAt: string;
}

export interface QueuedConfirmation extends BaseEntry {
  kind: 'confirmation';
  roomId: string;
  messageId: string;
  /** The time of the tap. */
  confirmedAt: string;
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

export type OutboxEntry = QueuedMessage | QueuedConfirmation | QueuedReadMarker | QueuedLanguage;

/** Entries of one queue are sent in order, one at a time. Queues do not wait for each other. */
export function getQueueKey(entry: OutboxEntry): string {
  const prefix = entry.files?.length ? 'upload' : entry.kind;
  return 'roomId' in entry ? `${prefix}/${entry.roomId}` : prefix;
}

/**
 * Reports whether the entry sets a value in the background. Such an entry replaces the earlier
 * ones of its queue.
 */
export function isBackgroundEntry(entry: OutboxEntry): boolean {
  return entry.kind === 'readMarker' || entry.kind === 'language';
}

/** Reports whether the user has nothing to retry when the server refuses the entry. */
export function isDroppedWhenRefused(entry: OutboxEntry): boolean {
  return isBackgroundEntry(entry) || entry.kind === 'confirmation';
}
