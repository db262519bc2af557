import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from './useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderCountdown(startedAtMs: number) {
  return renderHook(() => useCountdown(startedAtMs, 60)).result;
}

test('counts the time that passed before it was mounted', () => {
  expect(renderCountdown(Date.now() - 45_000).current.remainingSeconds).toBe(15);
});

test('never exceeds its duration when the server clock is ahead', () => {
  expect(renderCountdown(Date.now() + 3_600_000).current.remainingSeconds).toBe(60);
});

test('counts the time during which timers were suspended', () => {
  const countdown = renderCountdown(Date.now());

  jest.setSystemTime(Date.now() + 90_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(countdown.current.remainingSeconds).toBe(0);
});
