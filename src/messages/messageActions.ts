import type { Attachment, Message, Profile, Room } from '../api/types';
import { canEditMessage, canForwardMessage } from '../rooms/messageRules';

export type MessageAction =
  | 'reply'
  | 'copy'
  | 'forward'
  | 'edit'
  | 'saveToAlbum'
  | 'pin'
  | 'unpin'
  | 'markImportant'
  | 'deleteForMe'
  | 'deleteForEveryone'
  | 'blockOrReport';

/** Reports whether the user may mark `message` important and restart its reminders. */
export function canManageImportance(message: Message, room: Room, userId: string): boolean {
  return message.senderId === userId || room.role === 'admin';
}

export function listPhotos({ attachments = [] }: Message): Attachment[] {
  return attachments.filter(({ kind }) => kind === 'image');
}

/** Returns what the user may do with `message`, in the order of the sheet. `peer` is a direct room's other user. */
export function listMessageActions(
  message: Message,
  room: Room,
  userId: string,
  peer?: Profile
): MessageAction[] {
  if (message.deletedForAll) return ['deleteForMe'];
  const isOwn = message.senderId === userId;
  // The sender and the marker are not recipients, so someone else must be in the room.
  const hasRecipients = !peer?.deleted && room.memberCount > (isOwn ? 1 : 2);
  const canMark = hasRecipients && canManageImportance(message, room, userId);
  const actions: (MessageAction | false)[] = [
    'reply',
    Boolean(message.text) && 'copy',
    canForwardMessage(message) && 'forward',
    canEditMessage(message, userId) && 'edit',
    listPhotos(message).length > 0 && 'saveToAlbum',
    room.role === 'admin' && (room.pinnedMessage?.id === message.id ? 'unpin' : 'pin'),
    canMark && !message.importance && 'markImportant',
    'deleteForMe',
    isOwn ? 'deleteForEveryone' : 'blockOrReport',
  ];
  return actions.filter(action => action !== false);
}
