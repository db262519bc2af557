import type { Fetch } from '../api/client';
import { createCache, createQueryClient } from '../cache/cache';
import type { NativeModules } from '../native/modules';
import { watchOfflineStatus } from '../realtime/offlineWatcher';
import type { CreateSocket } from '../realtime/socket';
import { createSession } from '../session/session';
import { networkChanged } from './deviceSlice';
import { createPersistence } from './persistence';
import { getDefaultPreferences, preferencesChanged } from './preferencesSlice';
import { createStore } from './store';

const OFFLINE_GRACE_PERIOD_MS = 2500;

export interface ServicesOptions {
  nativeModules: NativeModules;
  serverUrl: string;
  fetch: Fetch;
  createSocket: CreateSocket;
  offlineGracePeriodMs?: number;
}

export type Services = Awaited<ReturnType<typeof startServices>>;

/**
 * Starts the data layer, which does not depend on React. It resolves once the stored state is
 * restored, without waiting for the network.
 */
export async function startServices(options: ServicesOptions) {
  const { nativeModules, offlineGracePeriodMs = OFFLINE_GRACE_PERIOD_MS } = options;
  const store = createStore();
  const queryClient = createQueryClient();
  const cache = createCache(queryClient);
  const persistence = createPersistence(nativeModules.storage, store, cache);
  const session = createSession({ ...options, store, cache, persistence });
  const offlineWatcher = watchOfflineStatus(store, offlineGracePeriodMs);

  let hasNetworkState = false;
  const unsubscribeFromNetwork = nativeModules.network.subscribe(isOnline => {
    const isChange = hasNetworkState || !isOnline;
    hasNetworkState = true;
    store.dispatch(networkChanged(isOnline));
    if (isChange) {
      session.reconnect();
    }
  });

  store.dispatch(preferencesChanged(getDefaultPreferences(nativeModules.device.preferredLanguage)));
  await persistence.start();
  await session.restore();

  return {
    store,
    queryClient,
    cache,
    session,
    handleForeground() {
      session.reconnect();
      offlineWatcher.resetGracePeriod();
    },
    /** The system can end a background process without notice, so pending writes go out now. */
    handleBackground: persistence.flush,
    stop() {
      unsubscribeFromNetwork();
      session.stop();
      offlineWatcher.stop();
      persistence.stop();
    },
  };
}
