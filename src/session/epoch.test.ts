import { screen } from '@testing-library/react-native';

import { createMessages } from '../../dev/testing/fixtures';
import { renderRoom } from '../../dev/testing/renderChatApp';
import { flushUpdates } from '../../dev/testing/renderWithApp';

jest.useFakeTimers();

test('an open room shows the restored messages after the epoch changes', async () => {
  const { backend, setOnline } = await renderRoom();
  await screen.findByText('Message 3');
  const messages = createMessages(1, { text: 'Restored' });
  const rooms = [{ ...backend.data.getRoom('r1'), seq: 1, lastMessage: messages[0] }];
  backend.setRoute('GET /rooms', () => ({ rooms, userSeq: 0, epoch: 'epoch-2' }));
  backend.setRoute('GET /rooms/{roomId}/messages', () => ({
    messages,
    hasMore: false,
    seq: 1,
    users: [],
  }));

  await setOnline(true);
  await flushUpdates();

  expect(await screen.findByText('Restored')).toBeTruthy();
  expect(screen.queryByText('Message 3')).toBeNull();
});
