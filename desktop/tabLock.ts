const LOCK_NAME = 'nangan';

interface TabLockHandlers {
  /** Another tab holds the lock. `takeOver` takes it from that tab. */
  onBusy(takeOver: () => void): void;
  /** Another tab took the lock from this one. */
  onLost(): void;
}

/**
 * Resolves when this tab is the only one that runs the app, and holds the lock until it closes.
 * Tabs share one storage, so two running copies would overwrite each other's outbox.
 */
export function acquireTabLock({ onBusy, onLost }: TabLockHandlers): Promise<void> {
  const queuedRequest = new AbortController();

  return new Promise(resolve => {
    function requestLock(options: LockOptions) {
      let isHeld = false;
      navigator.locks
        .request(LOCK_NAME, options, async lock => {
          if (!lock) {
            requestLock({ signal: queuedRequest.signal });
            onBusy(takeOver);
            return;
          }
          isHeld = true;
          resolve();
          await new Promise(() => undefined);
        })
        // A request rejects when it is aborted in the queue, or when its lock is stolen.
        .catch(() => isHeld && onLost());
    }

    function takeOver() {
      queuedRequest.abort();
      requestLock({ steal: true });
    }

    requestLock({ ifAvailable: true });
  });
}
