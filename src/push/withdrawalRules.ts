import { awaitsConfirmation, type Overview } from '../cache/overview';
import type { NotificationTarget } from '../native/notifications';
import type { OutboxEntry } from '../outbox/entries';

/** Removes the notifications of `messageId`, or without it those that were read up to `seq`. */
export interface Withdrawal {
  roomId: string;
  messageId?: string;
  seq?: number;
}

function endsWhenRead({ kind }: NotificationTarget): boolean {
  return kind === 'message' || kind === 'mention';
}

export function asksForConfirmation({ kind }: NotificationTarget): boolean {
  return kind === 'important' || kind === 'reminder';
}

export function isWithdrawnBy(
  target: NotificationTarget,
  { roomId, messageId, seq = 0 }: Withdrawal
): boolean {
  if (messageId) {
    return target.messageId === messageId;
  }
  return target.roomId === roomId && endsWhenRead(target) && target.seq <= seq;
}

/** Returns the withdrawals that the server will send once it has these entries. */
export function getQueuedWithdrawals(entries: OutboxEntry[]): Withdrawal[] {
  return entries.filter(entry => entry.kind === 'readMarker' || entry.kind === 'confirmation');
}

/** Reports whether a freshly fetched `overview` shows `target` to be read, confirmed or deleted. */
export function isObsolete(target: NotificationTarget, overview: Overview | undefined): boolean {
  const room = overview?.rooms[target.roomId];
  if (!overview || !room) {
    return true;
  }
  if (room.seq < target.seq) {
    return false;
  }
  if (room.lastMessage?.deletedForAll && room.lastMessage.id === target.messageId) {
    return true;
  }
  if (asksForConfirmation(target)) {
    return !target.messageId || !awaitsConfirmation(overview, room.id, target.messageId);
  }
  return endsWhenRead(target) && (target.seq <= room.lastReadSeq || room.unreadCount === 0);
}
