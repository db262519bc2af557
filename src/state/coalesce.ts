/**
 * Wraps `task` so that its runs never overlap. Each call resolves with a run that starts after the
 * call, and the calls made during one run share the next.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;

  function startRun() {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
