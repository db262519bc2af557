import { getBackoffDelayMs } from '../api/backoff';
import { getErrorCode, isTransientError, type ApiError } from '../api/errors';
import type { AppStore } from '../services/store';
import { getQueueKey, isDroppedWhenRefused, type OutboxEntry } from './entries';
import { entryRefused, entryRemoved } from './outboxSlice';

interface OutboxWorkerOptions {
  store: AppStore;
  /** `signal` aborts when the entry is discarded or the worker stops. */
  send(entry: OutboxEntry, signal: AbortSignal): Promise<void>;
  /** Resolves when the write of the current outbox has finished, successfully or not. */
  waitUntilStored(): Promise<void>;
}

interface Delay {
  timer: ReturnType<typeof setTimeout>;
  isSetByServer: boolean;
}

/** Sends the store's outbox entries whenever the network is up, until `stop`. */
export function startOutboxWorker({ store, send, waitUntilStored }: OutboxWorkerOptions) {
  const attempts = new Map<string, { entryId: string; controller: AbortController }>();
  const delays = new Map<string, Delay>();
  const failureCounts = new Map<string, number>();
  let isStopped = false;

  function sendNextEntries() {
    const { outbox, device } = store.getState();
    for (const { entryId, controller } of attempts.values()) {
      if (!outbox.some(({ id }) => id === entryId)) {
        controller.abort();
      }
    }
    if (isStopped || !device.isNetworkOnline) {
      return;
    }
    for (const entry of outbox) {
      const queueKey = getQueueKey(entry);
      if (!entry.errorCode && !attempts.has(queueKey) && !delays.has(queueKey)) {
        const controller = new AbortController();
        attempts.set(queueKey, { entryId: entry.id, controller });
        void attemptEntry(entry, queueKey, controller.signal);
      }
    }
  }

  async function attemptEntry(entry: OutboxEntry, queueKey: string, signal: AbortSignal) {
    try {
      await waitUntilStored();
      await send(entry, signal);
      failureCounts.delete(queueKey);
      store.dispatch(entryRemoved(entry.id));
    } catch (error) {
      if (isStopped) {
        return;
      }
      if (isTransientError(error) && !signal.aborted) {
        delayQueue(queueKey, error);
      } else if (isDroppedWhenRefused(entry)) {
        store.dispatch(entryRemoved(entry.id));
      } else {
        store.dispatch(entryRefused({ id: entry.id, errorCode: getErrorCode(error) }));
      }
    }
    attempts.delete(queueKey);
    sendNextEntries();
  }

  function delayQueue(queueKey: string, { retryAfterSeconds }: ApiError) {
    const failureCount = (failureCounts.get(queueKey) ?? 0) + 1;
    failureCounts.set(queueKey, failureCount);
    const delayMs = retryAfterSeconds ? retryAfterSeconds * 1000 : getBackoffDelayMs(failureCount);
    const timer = setTimeout(() => {
      delays.delete(queueKey);
      sendNextEntries();
    }, delayMs);
    delays.set(queueKey, { timer, isSetByServer: Boolean(retryAfterSeconds) });
  }

  const unsubscribe = store.subscribe(sendNextEntries);
  sendNextEntries();

  return {
    /** Ends each backoff, but no delay that the server asked for. */
    retryNow() {
      failureCounts.clear();
      for (const [queueKey, { timer, isSetByServer }] of delays) {
        if (!isSetByServer) {
          clearTimeout(timer);
          delays.delete(queueKey);
        }
      }
      sendNextEntries();
    },
    stop() {
      isStopped = true;
      unsubscribe();
      attempts.forEach(({ controller }) => controller.abort());
      delays.forEach(({ timer }) => clearTimeout(timer));
    },
  };
}
