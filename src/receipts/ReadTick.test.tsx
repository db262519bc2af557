import { screen } from '@testing-library/react-native';

import { createMessage, createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderWithApp } from '../../dev/testing/renderWithApp';
import { ReadTick } from './ReadTick';

const message = createMessage({ senderId: 'me' });

jest.useFakeTimers();

async function renderTick(readMessageIds: string[]) {
  const roomList = { rooms: [createRoom()], userSeq: 0, epoch: 'epoch-1', readMessageIds };
  await renderWithApp(<ReadTick message={message} />, { routes: { 'GET /rooms': () => roomList } });
  await flushUpdates();
}

test('a message that the room list names as read has the tick', async () => {
  await renderTick([message.id]);

  expect(screen.getByLabelText('Read')).toBeTruthy();
});

test('a message without a reader has no tick', async () => {
  await renderTick(['earlier-message']);

  expect(screen.queryByLabelText('Read')).toBeNull();
});
