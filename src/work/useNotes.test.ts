import { act } from '@testing-library/react-native';

import { createApiError, createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { useNote, useUpdateNote } from './useNotes';

const NOTE_ROUTE = 'GET /notes/n1';
const summary = {
  id: 'n1',
  authorId: 'me',
  title: 'Gate',
  excerpt: '',
  version: 1,
  updatedAt: '2027-01-09T02:00:00Z',
};
const note = { ...summary, roomId: 'r1', body: 'North' };
const newerNote = { ...note, body: 'South', version: 2 };

jest.useFakeTimers();

async function renderNote() {
  const app = await renderHookWithApp(
    () => ({ ...useNote('r1', 'n1'), update: useUpdateNote('r1') }),
    {
      rooms: [createRoom()],
      routes: {
        'GET /rooms/r1/notes': () => ({ notes: [summary], seq: 0, users: [] }),
        [NOTE_ROUTE]: () => note,
      },
    }
  );
  await flushUpdates();

  async function emitChange(changedNote?: typeof summary) {
    const { backend } = app;
    backend.emit(
      backend.data.addRoomChange('r1', { type: 'note:update', entityId: 'n1', note: changedNote })
    );
    await flushUpdates();
    await flushUpdates();
  }

  return { ...app, emitChange };
}

test("an open note follows someone else's save", async () => {
  const { backend, result, emitChange } = await renderNote();
  backend.setRoute(NOTE_ROUTE, () => newerNote);

  await emitChange(newerNote);

  expect(result.current.data?.body).toBe('South');
});

test('an outdated note stays readable, and is fetched again after a reconnect', async () => {
  const { backend, result, emitChange, setOnline } = await renderNote();
  backend.setRoute(NOTE_ROUTE, () => Promise.reject(createApiError('network_unavailable')));
  await emitChange(newerNote);
  expect(result.current).toMatchObject({ data: { body: 'North' }, error: null });
  backend.setRoute(NOTE_ROUTE, () => newerNote);

  await setOnline(true);
  await flushUpdates();

  expect(result.current.data?.body).toBe('South');
});

test('an open note reports its deletion', async () => {
  const { backend, result, emitChange } = await renderNote();
  backend.setRoute(NOTE_ROUTE, () => Promise.reject(createApiError('note_not_found')));

  await emitChange(undefined);

  expect(result.current).toMatchObject({ data: undefined, error: { code: 'note_not_found' } });
});

test('a conflict loads the version that a second save needs', async () => {
  const { backend, result } = await renderNote();
  backend.setRoute(NOTE_ROUTE, () => newerNote);
  backend.setRoute('PUT /notes/n1', () => Promise.reject(createApiError('note_conflict')));

  act(() =>
    result.current.update.mutate({ noteId: 'n1', title: 'Gate', body: 'East', version: 1 })
  );
  await flushUpdates();

  expect(result.current.update.error?.code).toBe('note_conflict');
  expect(result.current.data?.version).toBe(2);
});
