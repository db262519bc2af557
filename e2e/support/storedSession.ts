import { TOKEN_KEY } from '../../desktop/modules/storage';
import { createFakeStorage } from '../../dev/fakes/storage';
import { STORAGE_KEY_PREFIX } from '../../dev/preview/storageKeys';
import type { components } from '../../src/api/schema';
import { createCache, createQueryClient } from '../../src/cache/cache';
import { createPersistence } from '../../src/services/persistence';
import { createStore } from '../../src/services/store';
import { sessionStarted } from '../../src/state/sessionSlice';

export type Session = components['schemas']['Session'];

/**
 * Returns the preview's sessionStorage entries for a device that has just signed in. The app's own
 * persistence writes them, so they follow its format.
 */
export async function createSessionEntries({ token, user }: Session): Promise<Map<string, string>> {
  const storage = createFakeStorage();
  const store = createStore();
  const persistence = createPersistence(storage, store, createCache(createQueryClient()));
  await persistence.start();
  store.dispatch(sessionStarted(user));
  await persistence.flush();
  persistence.stop();

  const entries = new Map([[TOKEN_KEY, token]]);
  for (const key of await storage.getAllKeys()) {
    entries.set(STORAGE_KEY_PREFIX + key, (await storage.getItem(key))!);
  }
  return entries;
}
