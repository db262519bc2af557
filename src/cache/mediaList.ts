import type { Attachment, MediaCategory, Message, RoomChange } from '../api/types';
import { takeContiguous } from './changes';
import {
  applyMessageChange,
  coversSeq,
  removeMessages,
  type MessageHistory,
} from './messageHistory';

function isVisual({ kind }: Attachment): boolean {
  return kind === 'image' || kind === 'video';
}

export function isInCategory(
  { kind, attachments = [], links }: Message,
  category: MediaCategory
): boolean {
  if (kind === 'handover' || kind === 'approval' || kind === 'voice') {
    return false;
  }
  switch (category) {
    case 'visual':
      return attachments.some(isVisual);
    case 'files':
      return !attachments.every(isVisual);
    case 'links':
      return links.length > 0;
  }
}

/** Updates the list of a room's messages in `category`, which a deleted message leaves. */
export function applyMediaChange(
  list: MessageHistory,
  change: RoomChange,
  category: MediaCategory
): MessageHistory {
  return change.message && !isInCategory(change.message, category)
    ? removeMessages(list, new Set([change.entityId]))
    : applyMessageChange(list, change);
}

/**
 * Reports whether one of `changes` can be an edit that gives a message its first link. The list
 * must then be fetched again, because only the server knows whether the user has hidden the message.
 */
export function lacksEditedLink(links: MessageHistory, changes: RoomChange[]): boolean {
  return takeContiguous(links.seq, changes).some(
    ({ type, message }) =>
      type === 'message:update' &&
      message?.editedAt &&
      isInCategory(message, 'links') &&
      coversSeq(links, message.seq) &&
      !links.messages.some(({ id }) => id === message.id)
  );
}
