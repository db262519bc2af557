import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

interface Countdown {
  remainingSeconds: number;
  restart: (durationSeconds: number) => void;
}

/**
 * Counts down `durationSeconds` from `startedAtMs`. It reads the wall clock, because timers stop
 * while the user is in their mail app. A `startedAtMs` in the future counts as now.
 */
export function useCountdown(startedAtMs: number, durationSeconds: number): Countdown {
  const [nowMs, setNowMs] = useState(Date.now);
  const [endsAtMs, setEndsAtMs] = useState(
    Math.min(startedAtMs, nowMs) + durationSeconds * SECOND_MS
  );
  const remainingSeconds = Math.max(0, Math.ceil((endsAtMs - nowMs) / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  function restart(seconds: number) {
    const restartedAtMs = Date.now();
    setNowMs(restartedAtMs);
    setEndsAtMs(restartedAtMs + seconds * SECOND_MS);
  }

  return { remainingSeconds, restart };
}
