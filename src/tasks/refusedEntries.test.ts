import { act, fireEvent, screen } from '@testing-library/react-native';

import { createRoom } from '../../dev/testing/fixtures';
import { renderChatApp } from '../../dev/testing/renderChatApp';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { entryQueued, queueMessage } from '../outbox/outboxSlice';
import { useTasks } from '../work/useTasks';
import { createApprovalEntry } from '../work/workEntries';

jest.useFakeTimers();

test('Tasks counts and shows a refused message of a room that the user left', async () => {
  const { services } = await renderChatApp({ rooms: [createRoom()] });
  act(() => void services.store.dispatch(queueMessage('left-room', 'Pump is off')));
  await flushUpdates();

  fireEvent.press(await screen.findByLabelText('Tasks, 1 for me'));

  expect(await screen.findByText('Pump is off')).toBeTruthy();
  expect(screen.getByRole('alert', { name: /no longer in this chat/ })).toBeTruthy();
});

test('of a listed room, a refused card is listed as refused and a refused text is not', async () => {
  const { services, result } = await renderHookWithApp(useTasks, { rooms: [createRoom()] });
  await flushUpdates();
  const card = createApprovalEntry('r1', {
    subject: 'Crane',
    description: '',
    approverIds: ['u2'],
  });
  const text = queueMessage('r1', 'Pump is off').payload;

  for (const entry of [card, text]) {
    act(() => void services.store.dispatch(entryQueued({ ...entry, errorCode: 'too_long' })));
  }

  expect(result.current).toMatchObject({ refusedEntries: [{ id: card.id }], queuedCards: [] });
});
