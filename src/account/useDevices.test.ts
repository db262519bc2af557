import { act } from '@testing-library/react-native';

import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { useDevices, useRevokeDevice } from './useDevices';

jest.useFakeTimers();

test('a revoked device leaves the list', async () => {
  const { result } = await renderHookWithApp(
    () => ({ ...useDevices(), revoke: useRevokeDevice() }),
    {
      routes: {
        'GET /devices': () => ({ devices: [{ id: 'phone' }, { id: 'computer' }] }),
        'DELETE /devices/computer': () => undefined,
      },
    }
  );
  await flushUpdates();

  await act(() => result.current.revoke.mutateAsync('computer'));
  await flushUpdates();

  expect(result.current.data).toEqual([{ id: 'phone' }]);
});
