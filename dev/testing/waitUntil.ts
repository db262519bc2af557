import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Repeats `assertion` on real timers until it passes, and throws its last failure at the timeout. */
export async function waitUntil(assertion: () => unknown, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await delay(POLL_INTERVAL_MS);
    }
  }
}
