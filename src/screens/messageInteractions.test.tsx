import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMember, createMessage, createRoom } from '../../dev/testing/fixtures';
import { pressButton, renderRoom } from '../../dev/testing/renderChatApp';
import { createMessagePreview } from '../cache/messagePreview';

test('Copy takes the present name of a mentioned user', async () => {
  const mentions = [{ userId: 'u2', start: 0, length: 4 }];
  const app = await renderRoom({
    messages: { r1: [createMessage({ text: '@Old go', mentions })] },
  });

  fireEvent(await screen.findByRole('link', { name: '@Lek' }), 'longPress');
  await pressButton('Copy');

  await waitFor(() => expect(app.nativeModules.clipboard.text).toBe('@Lek go'));
});

test('a member of a large group is told why "everyone" is unavailable', async () => {
  await renderRoom({
    rooms: [createRoom({ role: 'member', memberCount: 51 })],
    members: { r1: [createMember()] },
  });

  fireEvent.changeText(screen.getByLabelText('Message'), '@');

  expect(await screen.findByText('Admins only in groups over 50 people')).toBeVisible();
  expect(screen.queryByRole('button', { name: /@everyone/ })).toBeNull();
});

test('a quote of a message that the user has hidden says so', async () => {
  const replyTo = createMessagePreview(createMessage({ seq: 2 }));
  await renderRoom({ messages: { r1: [createMessage(), createMessage({ seq: 3, replyTo })] } });

  await pressButton('In reply to Lek: Message 2');

  expect(await screen.findByText('You deleted that message for yourself.')).toBeVisible();
});

test('only the first message after choosing Important is important', async () => {
  const app = await renderRoom();
  await pressButton('Attach');
  await pressButton('Important');
  await screen.findByText('Important message');

  for (const text of ['Crane lift', 'Lunch']) {
    fireEvent.changeText(screen.getByLabelText('Message'), text);
    await pressButton('Send');
  }

  await waitFor(() =>
    expect(app.backend.getRequests('POST /rooms/{roomId}/messages')).toMatchObject([
      { body: { important: true } },
      { body: expect.not.objectContaining({ important: true }) },
    ])
  );
});

test('a draft stays important after leaving the room', async () => {
  await renderRoom();
  await pressButton('Attach');
  await pressButton('Important');
  await screen.findByText('Important message');

  await pressButton('Back');
  await pressButton(/^Tower B/);

  expect(await screen.findByText('Important message')).toBeVisible();
});
