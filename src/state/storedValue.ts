import type { KeyValueStorage } from '../native/storage';
import { readChunked, removeChunked, writeChunked } from './chunkedStorage';
import { coalesceRuns } from './coalesce';

export interface StoredValueDefinition<Value> {
  key: string;
  /** A value that was stored under another version is not restored. */
  formatVersion: number;
  /** How long changes are collected before one write. */
  writeDelayMs: number;
  /** Returns the value to store, or undefined to remove it. */
  getValue(): Value | undefined;
  restoreValue(value: Value): void;
}

export interface StoredValue {
  restore(): Promise<void>;
  scheduleWrite(): void;
  /** Writes any pending change now. A failure goes to `onAccess` and does not reject. */
  flush(): Promise<void>;
  /** Cancels the scheduled write. */
  stop(): void;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  { key, formatVersion, writeDelayMs, getValue, restoreValue }: StoredValueDefinition<Value>,
  onAccess: (result: { key: string; hasFailed: boolean }) => void
): StoredValue {
  let isDirty = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stop() {
    clearTimeout(timer);
    timer = undefined;
  }

  const flush = coalesceRuns(async () => {
    stop();
    if (!isDirty) {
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

  return {
    flush,
    stop,
    async restore() {
      try {
        const text = await readChunked(storage, key);
        const stored = text && (JSON.parse(text) as { formatVersion: number; value: Value });
        if (stored && stored.formatVersion === formatVersion) {
          restoreValue(stored.value);
        }
      } catch {
        onAccess({ key, hasFailed: true });
      }
    },
    scheduleWrite() {
      isDirty = true;
      if (writeDelayMs === 0) {
        void flush();
      } else {
        timer ??= setTimeout(() => void flush(), writeDelayMs);
      }
    },
  };
}
