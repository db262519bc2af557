import { replaceEqualDeep } from '@tanstack/react-query';

import type { Message, RoomChange, Schemas } from '../api/types';

/** A room's newest messages, oldest first. */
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
  const precedesLoadedRange = !existing && index === 0 && hasMore;
  const updated = replaceEqualDeep(existing, message);
  if (precedesLoadedRange || updated === existing) {
    return history;
  }
  const followers = messages.slice(existing ? index + 1 : index);
  return { ...history, messages: [...messages.slice(0, index), updated, ...followers] };
}

export function applyMessageChange(history: MessageHistory, change: RoomChange): MessageHistory {
  return change.message ? upsertMessage(history, change.message) : history;
}

/** Adds an older page. `seq` moves back when the page predates changes that are already applied. */
export function prependPage(history: MessageHistory, page: MessageHistory): MessageHistory {
  return {
    messages: [...page.messages, ...history.messages],
    hasMore: page.hasMore,
    seq: Math.min(history.seq, page.seq),
  };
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
