import type { KeyValueStorage } from '../../src/native/storage';

/** The size of Android's SQLite cursor window, which bounds one stored value. */
export const MAX_VALUE_BYTE_COUNT = 2 * 1024 * 1024;

/** Wraps `storage` so that it rejects the values that Android could not read back. */
export function limitValueSize(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    async setItem(key, value) {
      const byteCount = new Blob([value]).size;
      if (byteCount > MAX_VALUE_BYTE_COUNT) {
        throw new Error(
          `value of key "${key}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTE_COUNT}`
        );
      }
      await storage.setItem(key, value);
    },
  };
}

export function createFakeStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return limitValueSize({
    async getItem(key) {
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    async getAllKeys() {
      return [...values.keys()];
    },
  });
}
