import { createMessage, createRoom } from '../../dev/testing/fixtures';
import { createMessagePreview } from '../cache/messagePreview';
import { listMessageActions } from './messageActions';

const memberRoom = createRoom({ role: 'member', memberCount: 5 });
const adminRoom = createRoom({ role: 'admin', memberCount: 5 });
const message = createMessage();

test('a member can reply to, copy and hide the message of another', () => {
  expect(listMessageActions(message, memberRoom, 'me')).toEqual(['reply', 'copy', 'deleteForMe']);
});

test('a sender can also mark and delete for everyone', () => {
  expect(listMessageActions(createMessage({ senderId: 'me' }), memberRoom, 'me')).toEqual([
    'reply',
    'copy',
    'markImportant',
    'deleteForMe',
    'deleteForEveryone',
  ]);
});

test('an admin can pin and mark the message of another, but not delete it for everyone', () => {
  expect(listMessageActions(message, adminRoom, 'me')).toEqual([
    'reply',
    'copy',
    'pin',
    'markImportant',
    'deleteForMe',
  ]);
});

test('the pinned message offers Unpin', () => {
  const room = { ...adminRoom, pinnedMessage: createMessagePreview(message) };

  expect(listMessageActions(message, room, 'me')).toContain('unpin');
});

test('a message that nobody could confirm cannot be marked', () => {
  expect(listMessageActions(message, createRoom({ type: 'direct' }), 'me')).not.toContain(
    'markImportant'
  );
});

test('a deleted message can only be hidden', () => {
  expect(listMessageActions(createMessage({ deletedForAll: true }), adminRoom, 'me')).toEqual([
    'deleteForMe',
  ]);
});
