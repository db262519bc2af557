import { useEffect, useState } from 'react';

const CLOCK_INTERVAL_MS = 30_000;

/** Returns the time in milliseconds, and renders the caller again as it advances. */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
