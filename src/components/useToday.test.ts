import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './useToday';

const DAY_MS = 24 * 60 * 60 * 1000;

test('the date advances at each midnight in the foreground', () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 1, 23, 59) });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toEqual(new Date(2026, 2, 2));

  act(() => jest.advanceTimersByTime(DAY_MS));
  expect(result.current).toEqual(new Date(2026, 2, 3));
});
