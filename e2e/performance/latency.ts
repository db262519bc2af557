import type { Locator, Page } from '@playwright/test';

const CPU_SLOWDOWN_FACTOR = 4;

/** Slows the main thread of `page` down, as a proxy for a cheap phone. */
export async function throttleCpu(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN_FACTOR });
}

/**
 * Clicks `control`, and returns the milliseconds from the pointer's release to the end of the first
 * frame that shows a new element with `text`. Both times are taken inside the page.
 */
export async function measureClickToText(control: Locator, text: string): Promise<number> {
  const page = control.page();
  const measurement = await page.evaluateHandle(expectedText => {
    function findElements() {
      // Leaves out the composer, which holds a message's text before it is sent.
      const elements = Array.from(document.querySelectorAll('div[dir]'));
      return elements.filter(element => element.textContent === expectedText);
    }

    function isDisplayed(element: Element) {
      const { top, bottom } = element.getBoundingClientRect();
      return element.checkVisibility({ opacityProperty: true }) && bottom > 0 && top < innerHeight;
    }

    async function measureLatency() {
      const previousElements = findElements();
      const release = await new Promise<Event>(resolve =>
        addEventListener('pointerup', resolve, { capture: true, once: true })
      );
      do {
        await new Promise(requestAnimationFrame);
      } while (!findElements().some(item => !previousElements.includes(item) && isDisplayed(item)));
      // A task that an animation frame callback posts runs after that frame is painted.
      await new Promise(resolve => setTimeout(resolve));
      return performance.now() - release.timeStamp;
    }

    return { latencyMs: measureLatency() };
  }, text);

  await control.click();
  return measurement.evaluate(({ latencyMs }) => latencyMs);
}

/** Prints `latenciesMs`, which has an odd length, and returns its median. */
export function reportMedian(label: string, latenciesMs: number[]): number {
  const roundedMs = latenciesMs.map(Math.round);
  const medianMs = roundedMs.toSorted((first, second) => first - second)[
    (roundedMs.length - 1) / 2
  ]!;
  console.log(`${label}: ${roundedMs.join(', ')} ms (median ${medianMs} ms)`);
  return medianMs;
}
