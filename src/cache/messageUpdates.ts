import type { Message, RoomChange } from '../api/types';

const REPLACEMENT_TYPES: RoomChange['type'][] = [
  'message:update',
  'message:delete',
  'handover:update',
  'approval:decision',
];

/** Returns `message` as `change` leaves it, which is the same object when it is not affected. */
export function applyMessageUpdate(message: Message, change: RoomChange): Message {
  if (change.entityId !== message.id) {
    return message;
  }
  const { type, progress } = change;
  if (type === 'important:ack' && progress && message.importance) {
    return { ...message, importance: { ...message.importance, progress } };
  }
  return REPLACEMENT_TYPES.includes(type) ? (change.message ?? message) : message;
}
