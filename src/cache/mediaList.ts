import type { Attachment, MediaCategory, Message, RoomChange } from '../api/types';
import { applyMessageChange, removeMessages, type MessageHistory } from './messageHistory';

function isVisual({ kind }: Attachment): boolean {
  return kind === 'image' || kind === 'video';
}

export function isInCategory(
  { attachments = [], links }: Message,
  category: MediaCategory
): boolean {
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
