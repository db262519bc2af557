import type { Page } from '@playwright/test';

import { test, waitForDuration } from '../flows/calls';
import { getComposer } from '../flows/chat';
import { pressButton } from '../flows/signUp';
import { expect } from '../support';

const CALL_COUNT = 5;
const POLL_INTERVAL_MS = 10;
const MAX_MEDIAN_LATENCY_MS = 1000;

/** Resolves the time at which the connection `index` first decodes samples that a peer sent. */
function waitForFirstAudio(page: Page, index: number): Promise<number> {
  return page.evaluate(
    async ([connectionIndex, intervalMs]) => {
      for (;;) {
        const stats = await window.observedMedia.connections[connectionIndex]?.getStats();
        const inbound = [...(stats?.values() ?? [])].find(({ type }) => type === 'inbound-rtp');
        if (inbound?.jitterBufferEmittedCount > 0) return Date.now();
        await new Promise(resolve => setTimeout(resolve, intervalMs));
      }
    },
    [index, POLL_INTERVAL_MS] as const
  );
}

function waitForPointerRelease(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>(resolve =>
        addEventListener('pointerup', () => resolve(Date.now()), { capture: true, once: true })
      )
  );
}

test('both sides hear audio within a second of Answer', async ({
  direct: { caller },
  callee,
  t,
}) => {
  const latenciesMs: number[] = [];
  for (let index = 0; index < CALL_COUNT; index++) {
    await pressButton(caller, t('calls.actions.call'));
    const [answerTimeMs, callerTimeMs, calleeTimeMs] = await Promise.all([
      waitForPointerRelease(callee),
      waitForFirstAudio(caller, index),
      waitForFirstAudio(callee, index),
      pressButton(callee, t('calls.actions.answer')),
    ]);
    latenciesMs.push(Math.max(callerTimeMs, calleeTimeMs) - answerTimeMs);
    await waitForDuration(caller);
    await pressButton(caller, t('calls.actions.end'));
    await expect(getComposer(callee, t)).toBeVisible();
  }

  const medianMs = latenciesMs.toSorted((first, second) => first - second)[(CALL_COUNT - 1) / 2];
  console.log(`Answer to first audio: ${latenciesMs.join(', ')} ms (median ${medianMs} ms)`);
  expect(medianMs).toBeLessThan(MAX_MEDIAN_LATENCY_MS);
});
