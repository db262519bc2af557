import type { KeyValueStorage } from '../native/storage';
import { coalesceRuns } from '../state/coalesce';
import { readChunked, removeChunked, writeChunked } from './chunkedStorage';

export interface StoredValueDefinition<Value> {
  key: string;
  /** A value that was stored under another version is not restored. */
  formatVersion: number;
  /** How long changes are collected before one write. */
  writeDelayMs: number;
  /**
   * After a failed read, each `flush` repeats the read and writes only once it succeeds.
   * `restoreValue` must then merge with the current value.
   */
  retriesFailedRead?: boolean;
  /** Returns the value to store, or undefined to remove it. */
  getValue(): Value | undefined;
  restoreValue(value: Value): void;
}

export interface StoredValue {
  restore(): Promise<void>;
  scheduleWrite(): void;
  /** Schedules a write that also replaces a stored value that could not be read. */
  scheduleOverwrite(): void;
  /** Writes any pending change now. A failure goes to `onAccess` and does not reject. */
  flush(): Promise<void>;
  /** Cancels the scheduled write. */
  stop(): void;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  definition: StoredValueDefinition<Value>,
  onAccess: (result: { key: string; hasFailed: boolean }) => void
): StoredValue {
  const { key, formatVersion, writeDelayMs, retriesFailedRead, getValue, restoreValue } =
    definition;
  let isReadPending = true;
  let isDirty = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop() {
    clearTimeout(timer);
    timer = undefined;
  }

  async function restore() {
    try {
      const text = await readChunked(storage, key);
      const stored = text && (JSON.parse(text) as { formatVersion: number; value: Value });
      if (isReadPending && stored && stored.formatVersion === formatVersion) {
        restoreValue(stored.value);
      }
      isReadPending = false;
      onAccess({ key, hasFailed: false });
    } catch (error) {
      // Corrupt JSON fails on every read, and would block writes forever.
      if (!retriesFailedRead || error instanceof SyntaxError) {
        isReadPending = false;
      }
      onAccess({ key, hasFailed: true });
    }
  }

  const flush = coalesceRuns(async () => {
    stop();
    if (isReadPending) {
      await restore();
    }
    if (isReadPending || !isDirty) {
      return;
    }
    isDirty = false;
    try {
      const value = getValue();
      await (value === undefined
        ? removeChunked(storage, key)
        : writeChunked(storage, key, JSON.stringify({ formatVersion, value })));
      onAccess({ key, hasFailed: false });
    } catch {
      isDirty = true;
      onAccess({ key, hasFailed: true });
    }
  });

  function scheduleWrite() {
    isDirty = true;
    if (writeDelayMs === 0) {
      void flush();
    } else {
      timer ??= setTimeout(() => void flush(), writeDelayMs);
    }
  }

  return {
    flush,
    stop,
    restore,
    scheduleWrite,
    scheduleOverwrite() {
      isReadPending = false;
      scheduleWrite();
    },
  };
}
