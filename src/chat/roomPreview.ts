import type { TFunction } from 'i18next';

import type { Room } from '../api/types';
import type { QueuedMessage } from '../outbox/entries';
import { getFirstName, type UserNames } from '../users/useUserNames';
import { formatSingleLine, getPreviewText } from './previewText';
import { formatSystemMessage } from './systemMessages';

export interface RoomPreview {
  state: 'sent' | 'queued' | 'refused' | 'draft' | 'unconfirmed';
  prefix?: string;
  text: string;
}

interface RoomContent {
  room: Room;
  draft: string;
  queuedMessages: QueuedMessage[];
}

function getLastMessagePreview(room: Room, userNames: UserNames, t: TFunction): RoomPreview {
  const message = room.lastMessage;
  if (!message) return { state: 'sent', text: t('chat.room.emptyTitle') };
  if (message.kind === 'system') {
    return { state: 'sent', text: formatSystemMessage(message, userNames, t) };
  }
  // The text of a call or a game is its state, which nobody wrote.
  const isAuthored = !message.call && !message.game;
  const showsSender =
    isAuthored && (room.type === 'group' || message.senderId === userNames.currentUserId);
  const firstName = getFirstName(userNames.getName(message.senderId));
  return {
    state: 'sent',
    prefix: showsSender ? t('chat.list.senderPrefix', { name: firstName }) : undefined,
    text: getPreviewText(message, userNames, t),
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
    const text = getPreviewText(refusedMessage, userNames, t);
    return { state: 'refused', prefix: t('chat.list.refusedPrefix'), text };
  }
  if (room.unconfirmedCount > 0) {
    const text = room.unconfirmedMessage
      ? getPreviewText(room.unconfirmedMessage, userNames, t)
      : t('important.composerTitle');
    return { state: 'unconfirmed', prefix: t('chat.list.confirmPrefix'), text };
  }
  if (draft.trim() !== '' && room.unreadCount === 0) {
    return { state: 'draft', prefix: t('chat.list.draftPrefix'), text: formatSingleLine(draft) };
  }
  const queuedMessage = queuedMessages[queuedMessages.length - 1];
  if (queuedMessage) return { state: 'queued', text: getPreviewText(queuedMessage, userNames, t) };
  return getLastMessagePreview(room, userNames, t);
}
