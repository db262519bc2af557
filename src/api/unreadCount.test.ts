import { createMessage, createRoom } from '../../dev/testing/fixtures';
import { applyRoomChange } from '../cache/overview';
import { createI18n } from '../i18n/createI18n';
import { MAX_UNREAD_COUNT } from './unreadCount';

test('a new message does not raise the unread count past the limit of the contract', () => {
  const room = createRoom({ unreadCount: MAX_UNREAD_COUNT });
  const message = createMessage({ roomId: room.id, seq: room.seq + 1 });
  const change = {
    log: 'room' as const,
    type: 'message:new' as const,
    roomId: room.id,
    seq: message.seq,
    entityId: message.id,
    message,
    users: [],
  };

  expect(applyRoomChange(room, change, 'another-member').unreadCount).toBe(MAX_UNREAD_COUNT);
});

test.each([
  [999, '999 unread'],
  [MAX_UNREAD_COUNT, '999+ unread'],
])('an unread count of %d reads "%s"', (count, expectedText) => {
  expect(createI18n('en').t('chat.unreadCount', { count })).toBe(expectedText);
});
