import { createMessage } from '../../dev/testing/fixtures';
import type { Message } from '../api/types';
import type { QueuedMessage } from '../outbox/entries';
import { buildTimelineRows, type UnreadMarker } from './timelineRows';

const queuedMessage: QueuedMessage = {
  kind: 'message',
  id: 'client-1',
  roomId: 'r1',
  text: 'On my way',
  createdAt: '2027-01-09T02:00:00Z',
};

function buildRows(
  overrides: Partial<Message>[],
  options: {
    hasOlder?: boolean;
    unreadMarker?: UnreadMarker;
    queuedMessages?: QueuedMessage[];
  } = {}
) {
  const messages = overrides.map((fields, index) => createMessage({ seq: index + 1, ...fields }));
  return buildTimelineRows({ messages, queuedMessages: [], currentUserId: 'me', ...options });
}

function listRowTypes(rows: ReturnType<typeof buildRows>) {
  return rows.map(row => (row.type === 'message' && !row.isFirstInGroup ? 'grouped' : row.type));
}

test('appending a message keeps the identity of the earlier rows', () => {
  const timeline = { messages: [createMessage()], currentUserId: 'me' };
  const [, row] = buildTimelineRows({ ...timeline, queuedMessages: [] });

  const [, nextRow] = buildTimelineRows({ ...timeline, queuedMessages: [queuedMessage] });

  expect(nextRow).toBe(row);
});

test('groups consecutive messages of one sender', () => {
  const rows = buildRows([{}, {}, { senderId: 'u3' }]);
  expect(listRowTypes(rows)).toEqual(['day', 'message', 'grouped', 'message']);
});

test('starts a new group after five minutes', () => {
  const rows = buildRows([{}, { createdAt: '2027-01-09T02:05:00Z' }]);
  expect(listRowTypes(rows)).toEqual(['day', 'message', 'message']);
});

test('starts a new group after a system message', () => {
  const rows = buildRows([{}, { kind: 'system' }, {}]);
  expect(listRowTypes(rows)).toEqual(['day', 'message', 'system', 'message']);
});

test('separates days at local midnight', () => {
  const rows = buildRows([
    { createdAt: '2027-01-09T16:59:00Z' },
    { createdAt: '2027-01-09T17:00:00Z' },
  ]);
  expect(listRowTypes(rows)).toEqual(['day', 'message', 'day', 'message']);
});

test('starts with a message while older pages may continue its day', () => {
  const rows = buildRows([{}], { hasOlder: true });
  expect(listRowTypes(rows)).toEqual(['message']);
});

test('puts the unread separator before the first unread message of another user', () => {
  const rows = buildRows([{}, { kind: 'system' }, { senderId: 'me' }, {}], {
    unreadMarker: { lastReadSeq: 1, unreadCount: 1 },
  });
  expect(listRowTypes(rows)).toEqual(['day', 'message', 'system', 'message', 'unread', 'message']);
});

test('adds no earlier day for a message that was queued yesterday', () => {
  const rows = buildRows([{ createdAt: '2027-01-10T02:00:00Z' }], {
    queuedMessages: [queuedMessage],
  });
  expect(listRowTypes(rows)).toEqual(['day', 'message', 'message']);
});

test('keeps the row key when a queued message is sent', () => {
  const queuedRows = buildRows([], { queuedMessages: [queuedMessage] });
  const sentRows = buildRows([{ senderId: 'me', clientMessageId: queuedMessage.id }]);
  expect(sentRows[1]?.key).toBe(queuedRows[1]?.key);
});

test('gives distinct keys to two senders who use the same client id', () => {
  const rows = buildRows([
    { senderId: 'me', clientMessageId: 'same' },
    { clientMessageId: 'same' },
  ]);
  expect(rows[1]?.key).not.toBe(rows[2]?.key);
});
