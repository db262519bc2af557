import { replaceEqualDeep } from '@tanstack/react-query';

import type { Message, RoomChange, Schemas } from '../api/types';
import { applyMessageUpdate } from './messageUpdates';

/** A range of a room's messages, oldest first. It ends with the newest unless `hasNewer`. */
export type MessageHistory = Omit<Schemas['MessagePage'], 'users'>;

const STORED_MESSAGE_COUNT = 50;

/** Inserts or replaces `message`. Every other message keeps its identity. */
export function upsertMessage(history: MessageHistory, message: Message): MessageHistory {
  const { messages, hasMore } = history;
  let index = messages.length;
  while (index > 0 && (messages[index - 1]?.seq ?? 0) >= message.seq) {
    index -= 1;
  }
  const existing = messages[index]?.id === message.id ? messages[index] : undefined;
  const precedesLoadedRange = !existing && index === 0 && hasMore && messages.length > 0;
  const updated = replaceEqualDeep(existing, message);
  if (precedesLoadedRange || updated === existing) {
    return history;
  }
  const followers = messages.slice(existing ? index + 1 : index);
  return { ...history, messages: [...messages.slice(0, index), updated, ...followers] };
}

export function applyMessageChange(history: MessageHistory, change: RoomChange): MessageHistory {
  if (change.type === 'message:new') {
    return change.message && !history.hasNewer ? upsertMessage(history, change.message) : history;
  }
  const message = history.messages.find(({ id }) => id === change.entityId);
  return message ? upsertMessage(history, applyMessageUpdate(message, change)) : history;
}

/** Returns `history` itself when none of its messages is in `messageIds`. */
export function removeMessages(history: MessageHistory, messageIds: Set<string>): MessageHistory {
  const messages = history.messages.filter(({ id }) => !messageIds.has(id));
  return messages.length === history.messages.length ? history : { ...history, messages };
}

/** Adds an older page. `seq` moves back when the page predates changes that are already applied. */
export function prependPage(history: MessageHistory, page: MessageHistory): MessageHistory {
  return {
    ...history,
    messages: [...page.messages, ...history.messages],
    hasMore: page.hasMore,
    seq: Math.min(history.seq, page.seq),
  };
}

/** Adds a newer page, with the same rule for `seq`. */
export function appendPage(history: MessageHistory, page: MessageHistory): MessageHistory {
  return {
    ...history,
    messages: [...history.messages, ...page.messages],
    hasNewer: page.hasNewer,
    seq: Math.min(history.seq, page.seq),
  };
}

/** Reports whether the position `seq` lies within the loaded range. */
export function coversSeq({ messages, hasMore, hasNewer }: MessageHistory, seq: number): boolean {
  const isAfterStart = !hasMore || seq >= (messages[0]?.seq ?? Infinity);
  const isBeforeEnd = !hasNewer || seq <= (messages.at(-1)?.seq ?? 0);
  return isAfterStart && isBeforeEnd;
}

export function trimHistory(history: MessageHistory): MessageHistory {
  // A sent message can be ahead of `seq`. It must not displace the range that catch-up continues.
  const appliedCount = history.messages.filter(message => message.seq <= history.seq).length;
  if (appliedCount <= STORED_MESSAGE_COUNT) {
    return history;
  }
  const messages = history.messages.slice(appliedCount - STORED_MESSAGE_COUNT);
  return { ...history, messages, hasMore: true };
}
