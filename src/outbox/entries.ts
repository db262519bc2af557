import type { ApiErrorCode } from '../api/errors';
import type {
  Approval,
  Attachment,
  Handover,
  HandoverAction,
  Language,
  Mention,
  MessagePreview,
  ReactionType,
  Voice,
} from '../api/types';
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
  /** Makes the message a handover card, whose title is `text`. */
  handover?: Handover;
  /** Makes the message an approval card, whose subject is `text`. */
  approval?: Approval;
  /** Makes the message a voice message, whose recording is its only file or attachment. */
  voice?: Voice;
  /** Makes the message a copy of another. Its content is held here only for display. */
  forwardedFrom?: { id: string; attachments?: Attachment[] };
}

export interface QueuedReaction extends BaseEntry {
  kind: 'reaction';
  roomId: string;
  messageId: string;
  /** Absent to remove the user's reaction. */
  type?: ReactionType;
}

export interface QueuedEdit extends BaseEntry {
  kind: 'edit';
  roomId: string;
  messageId: string;
  text: string;
  mentions: Mention[];
  editedAt: string;
}

interface QueuedWork extends BaseEntry {
  roomId: string;
  /** The handover's title or the item's text, which names the entry if it is refused. */
  title: string;
  tappedAt: string;
}

/** Its `id` is the step's `clientStepId`. */
export interface QueuedHandoverStep extends QueuedWork {
  kind: 'handoverStep';
  messageId: string;
  action: HandoverAction;
  note?: string;
  assigneeId?: string;
}

/** Its `id` is the request's `clientTickId`. A file in `files` replaces the item's photo. */
export interface QueuedTick extends QueuedWork {
  kind: 'tick';
  itemId: string;
  runId: string;
  done: boolean;
  removesPhoto?: boolean;
}

/** Its `id` is the request's `clientRequestId`. */
export interface QueuedAlbumPhoto extends BaseEntry {
  kind: 'albumPhoto';
  roomId: string;
  albumId: string;
  /** Names the album after its deletion, which refuses the entry. */
  albumName: string;
  caption: string;
  files: [StagedFile];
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
  /** The server's epoch, outside which `seq` means another message. */
  epoch?: string;
  /** The server's unread count for the room when the user read it. */
  readCount: number;
}

export interface QueuedLanguage extends BaseEntry {
  kind: 'language';
  language: Language;
}

export type OutboxEntry =
  | QueuedMessage
  | QueuedReaction
  | QueuedEdit
  | QueuedHandoverStep
  | QueuedTick
  | QueuedAlbumPhoto
  | QueuedConfirmation
  | QueuedReadMarker
  | QueuedLanguage;

/** Entries of one queue are sent in order, one at a time. Queues do not wait for each other. */
export function getQueueKey(entry: OutboxEntry): string {
  if (entry.kind === 'reaction' || entry.kind === 'edit' || entry.kind === 'handoverStep') {
    return `${entry.kind}/${entry.messageId}`;
  }
  if (entry.kind === 'tick') {
    return `${entry.kind}/${entry.itemId}`;
  }
  const prefix = entry.kind === 'message' && entry.files?.length ? 'upload' : entry.kind;
  return 'roomId' in entry ? `${prefix}/${entry.roomId}` : prefix;
}

/** Reports whether the entry sets a value in the background, without an action of the user. */
export function isBackgroundEntry(entry: OutboxEntry): boolean {
  return entry.kind === 'readMarker' || entry.kind === 'language';
}

/** Reports whether the entry makes the earlier ones of its queue redundant. */
export function replacesEarlierEntries(entry: OutboxEntry): boolean {
  return isBackgroundEntry(entry) || entry.kind === 'reaction' || entry.kind === 'edit';
}

/** Reports whether the user has nothing to retry when the server refuses the entry. */
export function isDroppedWhenRefused(entry: OutboxEntry): boolean {
  return isBackgroundEntry(entry) || entry.kind === 'confirmation' || entry.kind === 'reaction';
}
