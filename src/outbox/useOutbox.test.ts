import { act } from '@testing-library/react-native';

import { renderHookWithApp } from '../../dev/testing/renderWithApp';
import { entryQueued, queueMessage } from './outboxSlice';
import { useUnsentCount, useWaitingCount } from './useOutbox';

jest.useFakeTimers();

test('a refused entry counts as unsent and not as waiting', async () => {
  const { services, result } = await renderHookWithApp(
    () => ({ unsentCount: useUnsentCount(), waitingCount: useWaitingCount() }),
    { isOnline: false }
  );
  const refused = { ...queueMessage('r1', 'Refused').payload, errorCode: 'too_long' as const };

  act(() => {
    services.store.dispatch(entryQueued(refused));
    services.store.dispatch(queueMessage('r1', 'Waiting'));
  });

  expect(result.current).toEqual({ unsentCount: 2, waitingCount: 1 });
});
