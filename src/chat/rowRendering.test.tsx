import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMessages, createProfile, createRoom } from '../../dev/testing/fixtures';
import { renderRoom } from '../../dev/testing/renderChatApp';

const mockRenderedIds = new Set<string>();

// Every render of a row renders its bubble, which this wraps in a Profiler.
jest.mock('./MessageBubble', () => {
  const { Profiler } = jest.requireActual<typeof import('react')>('react');
  const { MessageBubble } = jest.requireActual<typeof import('./MessageBubble')>('./MessageBubble');
  return {
    MessageBubble: (props: Parameters<typeof MessageBubble>[0]) => (
      <Profiler id={props.message.id} onRender={id => mockRenderedIds.add(id)}>
        <MessageBubble {...props} />
      </Profiler>
    ),
  };
});

async function renderFiveRows() {
  const app = await renderRoom({
    rooms: [createRoom({ lastReadSeq: 5 })],
    messages: { r1: createMessages(5) },
  });
  await screen.findByText('Message 1');
  await screen.findByText('Message 5');
  mockRenderedIds.clear();
  return app;
}

test('an incoming message renders only its own row', async () => {
  const app = await renderFiveRows();

  await app.receiveMessage('r1');
  await screen.findByText('Message 6');

  expect([...mockRenderedIds]).toEqual(['r1-m6']);
});

test('typing renders no row', async () => {
  await renderFiveRows();

  fireEvent.changeText(screen.getByLabelText('Message'), 'On my way');

  expect(await screen.findByDisplayValue('On my way')).toBeVisible();
  expect([...mockRenderedIds]).toEqual([]);
});

test('another member’s typing renders no row', async () => {
  const app = await renderFiveRows();

  await act(async () =>
    app.backend.emitEvent('typing:update', { roomId: 'r1', users: [createProfile()] })
  );

  expect(await screen.findByText('Lek is typing…')).toBeVisible();
  expect([...mockRenderedIds]).toEqual([]);
});
