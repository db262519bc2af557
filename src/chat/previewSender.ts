import type { Room } from '../api/types';
import type { RoomPreview } from './roomPreview';

/** Returns who wrote the text of a chat list preview, unless it is unsent or a system message. */
export function getPreviewSenderId(room: Room, state: RoomPreview['state']): string | undefined {
  if (state === 'unconfirmed') return room.unconfirmedMessage?.senderId;
  if (state === 'sent' && room.lastMessage?.kind !== 'system') return room.lastMessage?.senderId;
  return undefined;
}
