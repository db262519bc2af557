import { act } from '@testing-library/react-native';

import { createApiError, createRoom } from '../../dev/testing/fixtures';
import { renderHookWithApp } from '../../dev/testing/renderWithApp';
import { useCreateRoom } from '../rooms/useRoomMutations';
import { useCreateAlbum, useSaveToAlbum } from '../work/useAlbums';
import { useAddChecklistItem } from '../work/useChecklist';
import { useCreateNote } from '../work/useNotes';

const ITEM_ROUTE = 'POST /rooms/r1/checklist/items';

jest.useFakeTimers();

const dropResponse = () => Promise.reject(createApiError('network_unavailable'));

/** Submits each of `inputs`, and returns the `clientRequestId` of each request. */
async function submitInputs(
  useHook: () => { mutateAsync(input: never): Promise<unknown> },
  route: string,
  handleRequest: () => unknown,
  inputs: unknown[]
) {
  const { backend, result } = await renderHookWithApp(useHook, {
    rooms: [createRoom()],
    routes: { [route]: handleRequest },
  });
  for (const input of inputs) {
    await act(() => Promise.allSettled([result.current.mutateAsync(input as never)]));
  }
  return backend.getRequests(route).map(({ body }) => body.clientRequestId);
}

test.each([
  { route: 'POST /rooms', useHook: useCreateRoom, input: { type: 'group', name: 'Crane' } },
  { route: 'POST /rooms/r1/notes', useHook: () => useCreateNote('r1'), input: { title: 'Mix' } },
  { route: 'POST /rooms/r1/albums', useHook: () => useCreateAlbum('r1'), input: 'Rebar' },
  { route: ITEM_ROUTE, useHook: () => useAddChecklistItem('r1'), input: 'Helmet' },
  {
    route: 'POST /albums/a1/photos',
    useHook: () => useSaveToAlbum('r1'),
    input: { albumId: 'a1', attachmentIds: ['p1'] },
  },
])('$route repeats its request ID after a lost response', async ({ route, useHook, input }) => {
  const requestIds = await submitInputs(useHook, route, dropResponse, [input, input]);

  expect(requestIds).toEqual([expect.any(String), requestIds[0]]);
});

test.each([
  { name: 'other input after a lost response', handleRequest: dropResponse, text: 'Gloves' },
  { name: 'the same input after a success', handleRequest: () => ({}), text: 'Helmet' },
  {
    name: 'the same input after a refusal',
    handleRequest: () => Promise.reject(createApiError('checklist_item_not_found')),
    text: 'Helmet',
  },
])('$name gets a new request ID', async ({ handleRequest, text }) => {
  const useHook = () => useAddChecklistItem('r1');

  const requestIds = await submitInputs(useHook, ITEM_ROUTE, handleRequest, ['Helmet', text]);

  expect(new Set(requestIds).size).toBe(2);
});
