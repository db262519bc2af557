import { shallowEqual } from 'react-redux';

import type { Message } from '../api/types';
import { isSameDay } from '../i18n/dateFormats';
import type { QueuedMessage } from '../outbox/entries';
import type { MediaItem } from '../transfers/mediaItem';

const GROUPING_INTERVAL_MS = 5 * 60 * 1000;

export type TimelineMessage = Message | QueuedMessage;

export type TimelineRow =
  | { type: 'day'; key: string; createdAt: string }
  | { type: 'unread'; key: string; unreadCount: number }
  | { type: 'system'; key: string; message: Message }
  | {
      type: 'message';
      key: string;
      message: TimelineMessage;
      senderId: string;
      /** Depends only on the previous row, so appending a message changes no existing row. */
      isFirstInGroup: boolean;
    };

/** A room's read state at the time it was opened. */
export interface UnreadMarker {
  lastReadSeq: number;
  unreadCount: number;
}

interface Timeline {
  messages: Message[];
  queuedMessages: QueuedMessage[];
  currentUserId: string;
  /** Whether the room has messages before `messages`. */
  hasOlder?: boolean;
  /** Omitted when no unread separator is shown. */
  unreadMarker?: UnreadMarker;
}

export function isQueued(message: TimelineMessage): message is QueuedMessage {
  return !('seq' in message);
}

export function isImportant(message: TimelineMessage): boolean {
  return Boolean(isQueued(message) ? message.important : message.importance);
}

export function isForwarded(message: TimelineMessage): boolean {
  return Boolean(
    isQueued(message) ? message.forwardedFrom : message.forwarded && !message.deletedForAll
  );
}

export function listAttachments(message: TimelineMessage): MediaItem[] {
  if (!isQueued(message)) return message.attachments ?? [];
  return message.files ?? message.forwardedFrom?.attachments ?? [];
}

export function hasAttachments(message: TimelineMessage): boolean {
  return listAttachments(message).length > 0;
}

/** Returns 0 for a separator or a queued message. */
export function getRowSeq(row: TimelineRow): number {
  return 'message' in row && !isQueued(row.message) ? row.message.seq : 0;
}

/**
 * Returns the index of the message at `seq`, or of the next one if the user has hidden it. Returns
 * `undefined` while `rows` do not span `seq`.
 */
export function findRowIndex(
  { rows, hasOlder }: { rows: TimelineRow[]; hasOlder: boolean },
  seq: number
): number | undefined {
  const seqs = rows.map(getRowSeq);
  const index = seqs.findIndex(rowSeq => rowSeq >= seq);
  const reachesSeq = !hasOlder || seqs.some(rowSeq => rowSeq > 0 && rowSeq <= seq);
  return index >= 0 && reachesSeq ? index : undefined;
}

/** Returns the messages after `seq` that count as unread for the current user. */
export function getIncomingMessages(messages: Message[], seq: number, currentUserId: string) {
  return messages.filter(
    message =>
      message.seq > seq &&
      message.senderId !== currentUserId &&
      message.kind !== 'system' &&
      !message.deletedForAll
  );
}

function continuesGroup(previousRow: TimelineRow | undefined, senderId: string, createdAt: string) {
  return (
    previousRow?.type === 'message' &&
    previousRow.senderId === senderId &&
    Date.parse(createdAt) - Date.parse(previousRow.message.createdAt) < GROUPING_INTERVAL_MS
  );
}

function createMessageRow(
  message: TimelineMessage,
  previousRow: TimelineRow | undefined,
  currentUserId: string
): TimelineRow {
  if (!isQueued(message) && message.kind === 'system') {
    return { type: 'system', key: message.id, message };
  }
  const senderId = isQueued(message) ? currentUserId : message.senderId;
  // An own message keeps the key that it had in the outbox, so its row stays mounted.
  const outboxId = !isQueued(message) && senderId === currentUserId && message.clientMessageId;
  return {
    type: 'message',
    key: outboxId || message.id,
    message,
    senderId,
    isFirstInGroup: !continuesGroup(previousRow, senderId, message.createdAt),
  };
}

const previousRows = new WeakMap<TimelineMessage, TimelineRow>();

/** Returns the message's previous row if it equals `row`, since the list compares by identity. */
function reuseRow(message: TimelineMessage, row: TimelineRow): TimelineRow {
  const previousRow = previousRows.get(message);
  if (previousRow && shallowEqual(previousRow, row)) return previousRow;
  previousRows.set(message, row);
  return row;
}

/** Returns the rows of a room, oldest first, with day and unread separators. */
export function buildTimelineRows(timeline: Timeline): TimelineRow[] {
  const { messages, queuedMessages, currentUserId, hasOlder, unreadMarker } = timeline;
  const firstUnreadMessage =
    unreadMarker && getIncomingMessages(messages, unreadMarker.lastReadSeq, currentUserId)[0];
  const rows: TimelineRow[] = [];
  // The list anchors its scroll position to the top row, which must outlast an older page. A day
  // separator there would move when that page continues the day.
  let currentDay = hasOlder && messages[0] ? new Date(messages[0].createdAt) : undefined;

  for (const message of [...messages, ...queuedMessages]) {
    const date = new Date(message.createdAt);
    // A queued message can predate the sent messages above it; days never move back.
    if (!currentDay || (date > currentDay && !isSameDay(date, currentDay))) {
      rows.push({ type: 'day', key: `day:${date.toDateString()}`, createdAt: message.createdAt });
      currentDay = date;
    }
    if (unreadMarker && message === firstUnreadMessage) {
      rows.push({ type: 'unread', key: 'unread', unreadCount: unreadMarker.unreadCount });
    }
    rows.push(reuseRow(message, createMessageRow(message, rows[rows.length - 1], currentUserId)));
  }
  return rows;
}
