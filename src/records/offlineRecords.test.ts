import { act, screen } from '@testing-library/react-native';

import { createMessages } from '../../dev/testing/fixtures';
import { pressButton, renderRoom } from '../../dev/testing/renderChatApp';
import { flushUpdates } from '../../dev/testing/renderWithApp';

jest.useFakeTimers();

const message = { ...createMessages(1)[0]!, text: 'Gate code 4821' };
const record = {
  id: `important:${message.id}`,
  type: 'important',
  state: 'unconfirmed',
  authorId: message.senderId,
  createdAt: message.createdAt,
  message,
};

async function visitRecords() {
  const routes = { 'GET /rooms/r1/records': () => ({ records: [record], users: [] }) };
  const app = await renderRoom({ routes });
  await pressButton('Chat info');
  await pressButton(/^Records/);
  await screen.findByText(message.text);
  await pressButton('Back');
  await flushUpdates();
  return app;
}

test('records that were loaded earlier open offline', async () => {
  const { setOnline } = await visitRecords();
  await setOnline(false);

  await pressButton(/^Records/);
  await flushUpdates();

  expect(screen.getByText(message.text)).toBeVisible();
});

test('a deleted message is not shown from the records that were loaded earlier', async () => {
  const { backend, setOnline } = await visitRecords();
  const deletion = { text: undefined, deletedForAll: true };
  await act(async () =>
    backend.emit(backend.data.updateMessage('r1', message.id, deletion, 'message:delete'))
  );
  await setOnline(false);

  await pressButton(/^Records/);

  expect(await screen.findByText('Couldn’t load this')).toBeVisible();
  expect(screen.queryByText(message.text)).toBeNull();
});
