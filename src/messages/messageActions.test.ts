import {
  createAttachment,
  createMessage,
  createProfile,
  createRoom,
} from '../../dev/testing/fixtures';
import { createMessagePreview } from '../cache/messagePreview';
import { listMessageActions } from './messageActions';

const memberRoom = createRoom({ role: 'member', memberCount: 5 });
const adminRoom = createRoom({ role: 'admin', memberCount: 5 });
const message = createMessage();

test('a member can reply to, copy, forward, hide and report the message of another', () => {
  expect(listMessageActions(message, memberRoom, 'me')).toEqual([
    'reply',
    'copy',
    'forward',
    'deleteForMe',
    'blockOrReport',
  ]);
});

test('a sender can also edit, mark and delete for everyone', () => {
  expect(listMessageActions(createMessage({ senderId: 'me' }), memberRoom, 'me')).toEqual([
    'reply',
    'copy',
    'forward',
    'edit',
    'markImportant',
    'deleteForMe',
    'deleteForEveryone',
  ]);
});

test('an admin can pin and mark the message of another, but not delete it for everyone', () => {
  expect(listMessageActions(message, adminRoom, 'me')).toEqual([
    'reply',
    'copy',
    'forward',
    'pin',
    'markImportant',
    'deleteForMe',
    'blockOrReport',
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

test('a message to a deleted account cannot be marked', () => {
  const room = createRoom({ type: 'direct', memberCount: 2 });
  const peer = createProfile({ deleted: true });

  expect(listMessageActions(createMessage({ senderId: 'me' }), room, 'me', peer)).not.toContain(
    'markImportant'
  );
});

test('a deleted message can only be hidden', () => {
  expect(listMessageActions(createMessage({ deletedForAll: true }), adminRoom, 'me')).toEqual([
    'deleteForMe',
  ]);
});

test.each([
  ['image', true],
  ['video', false],
] as const)('saving to an album is offered for %s: %s', (kind, expected) => {
  const mediaMessage = createMessage({ kind: 'media', attachments: [createAttachment({ kind })] });

  expect(listMessageActions(mediaMessage, memberRoom, 'me').includes('saveToAlbum')).toBe(expected);
});
