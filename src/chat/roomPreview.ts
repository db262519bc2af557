import type { TFunction } from 'i18next';

import type { Room } from '../api/types';
import type { QueuedMessage } from '../outbox/entries';
import { formatSystemMessage } from './systemMessages';
import type { UserNames } from './useUserNames';

/** More than fits on one line, and little enough to lay out quickly. */
const MAX_PREVIEW_LENGTH = 200;

export interface RoomPreview {
  state: 'sent' | 'queued' | 'refused' | 'draft';
  prefix?: string;
  text: string;
}

interface RoomContent {
  room: Room;
  draft: string;
  queuedMessages: QueuedMessage[];
}

function formatSingleLine(text = ''): string {
  return text.trim().slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

function getLastMessagePreview(room: Room, userNames: UserNames, t: TFunction): RoomPreview {
  const message = room.lastMessage;
  if (!message) return { state: 'sent', text: t('chat.room.emptyTitle') };
  if (message.kind === 'system') {
    return { state: 'sent', text: formatSystemMessage(message, userNames, t) };
  }
  const showsSender = room.type === 'group' || message.senderId === userNames.currentUserId;
  const [firstName] = userNames.getName(message.senderId).split(' ');
  return {
    state: 'sent',
    prefix: showsSender ? t('chat.list.senderPrefix', { name: firstName }) : undefined,
    text: formatSingleLine(message.text),
  };
}

/** Returns the second line of a chat list row: whatever most needs the user's attention. */
export function getRoomPreview(
  { room, draft, queuedMessages }: RoomContent,
  userNames: UserNames,
  t: TFunction
): RoomPreview {
  const refusedMessage = queuedMessages.find(message => message.errorCode);
  if (refusedMessage) {
    const text = formatSingleLine(refusedMessage.text);
    return { state: 'refused', prefix: t('chat.list.refusedPrefix'), text };
  }
  if (draft.trim() !== '' && room.unreadCount === 0) {
    return { state: 'draft', prefix: t('chat.list.draftPrefix'), text: formatSingleLine(draft) };
  }
  const queuedMessage = queuedMessages[queuedMessages.length - 1];
  if (queuedMessage) return { state: 'queued', text: formatSingleLine(queuedMessage.text) };
  return getLastMessagePreview(room, userNames, t);
}
