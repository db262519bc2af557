import { act } from '@testing-library/react-native';

import { advanceTime, createDeferred } from '../../dev/testing/async';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { useCreateSummary, useSummaryStatus } from './useSummary';

const STATUS_ROUTE = 'GET /rooms/r1/summary';

jest.useFakeTimers();

test('a summary that takes two minutes arrives and updates the quota', async () => {
  const response = createDeferred<object>();
  const { backend, result } = await renderHookWithApp(
    () => ({ status: useSummaryStatus('r1'), create: useCreateSummary('r1') }),
    {
      routes: {
        [STATUS_ROUTE]: () => ({ remainingCount: 10 }),
        'POST /rooms/r1/summary': () => response.promise,
      },
    }
  );
  act(() => result.current.create.mutate({ range: 'last_100' }));
  await act(() => advanceTime(120_000));

  backend.setRoute(STATUS_ROUTE, () => ({ remainingCount: 9 }));
  response.resolve({ text: 'The pour is done.' });
  await flushUpdates();

  expect(result.current.create.data?.text).toBe('The pour is done.');
  expect(result.current.status.data?.remainingCount).toBe(9);
});
