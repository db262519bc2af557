import { act } from '@testing-library/react-native';

import { createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { useExportRecords, useRecords } from './useRecords';

const LIST_ROUTE = 'GET /rooms/r1/records';

jest.useFakeTimers();

async function renderRecords() {
  const app = await renderHookWithApp(
    () => ({ ...useRecords('r1', { type: 'handover' }), exportCsv: useExportRecords('r1') }),
    {
      rooms: [createRoom()],
      routes: {
        [LIST_ROUTE]: ({ query: { type, cursor } }) =>
          cursor
            ? { records: [{ id: `${type}-before-${cursor}` }], users: [] }
            : { records: [{ id: `${type}-newest` }], nextCursor: 7, users: [] },
        'GET /rooms/r1/records/export': () => 'ปูน',
      },
    }
  );
  await flushUpdates();
  await flushUpdates();
  return app;
}

test('the next page keeps the filter and follows the first', async () => {
  const { result } = await renderRecords();

  act(() => result.current.loadMore());
  await flushUpdates();

  expect(result.current.data).toEqual([{ id: 'handover-newest' }, { id: 'handover-before-7' }]);
  expect(result.current.hasMore).toBe(false);
});

test('a change in the room fetches the records again', async () => {
  const { backend, result, receiveMessage } = await renderRecords();
  backend.setRoute(LIST_ROUTE, () => ({ records: [], users: [] }));

  await receiveMessage('r1');
  await flushUpdates();
  await flushUpdates();

  expect(result.current.data).toEqual([]);
});

test('the exported file starts with a byte order mark and has a valid name', async () => {
  const { nativeModules, result } = await renderRecords();
  const writeText = jest.spyOn(nativeModules.files, 'writeText');

  const file = await act(() => result.current.exportCsv.mutateAsync({ fileName: 'ตึก A/B' }));

  expect(writeText).toHaveBeenCalledWith(file.path, '\uFEFF"ปูน"');
  expect(file.name).toBe('ตึก A-B.csv');
});
