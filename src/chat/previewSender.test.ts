import { createMessage, createRoom } from '../../dev/testing/fixtures';
import { createMessagePreview } from '../cache/messagePreview';
import { getPreviewSenderId } from './previewSender';

const room = createRoom({
  lastMessage: createMessage({ senderId: 'last' }),
  unconfirmedMessage: createMessagePreview(createMessage({ senderId: 'important' })),
});

test('a sent preview belongs to the sender of the last message', () => {
  expect(getPreviewSenderId(room, 'sent')).toBe('last');
});

test('an unconfirmed preview belongs to the sender of the important message', () => {
  expect(getPreviewSenderId(room, 'unconfirmed')).toBe('important');
});

test('a draft has no sender', () => {
  expect(getPreviewSenderId(room, 'draft')).toBeUndefined();
});

test('a system message has no sender', () => {
  const lastMessage = createMessage({ kind: 'system' });

  expect(getPreviewSenderId(createRoom({ lastMessage }), 'sent')).toBeUndefined();
});
