import type { Message, RoomChange } from '../api/types';

/** Returns `message` as `change` leaves it, which is the same object when it is not affected. */
export function applyMessageUpdate(message: Message, change: RoomChange): Message {
  if (change.entityId !== message.id) {
    return message;
  }
  const { type, progress } = change;
  if (type === 'important:ack' && progress && message.importance) {
    return { ...message, importance: { ...message.importance, progress } };
  }
  const isReplacement = type === 'message:update' || type === 'message:delete';
  return isReplacement ? (change.message ?? message) : message;
}
