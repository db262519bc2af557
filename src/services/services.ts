import type { Fetch } from '../api/client';
import { createCache, createQueryClient } from '../cache/cache';
import type { NativeModules } from '../native/modules';
import { watchPermission } from '../push/notificationPermission';
import { createNotifier } from '../push/notifier';
import { createResponseHandler } from '../push/responseHandler';
import { watchOfflineStatus } from '../realtime/offlineWatcher';
import type { CreateSocket } from '../realtime/socket';
import { createSession } from '../session/session';
import { foregroundChanged, networkChanged } from '../state/deviceSlice';
import { getDefaultPreferences, preferencesChanged } from '../state/preferencesSlice';
import { createPersistence } from './persistence';
import { createStore } from './store';

const OFFLINE_GRACE_PERIOD_MS = 2500;

export interface ServicesOptions {
  nativeModules: NativeModules;
  serverUrl: string;
  fetch: Fetch;
  createSocket: CreateSocket;
  offlineGracePeriodMs?: number;
  /** False when the system started the process without a screen. True by default. */
  isForeground?: boolean;
}

export type Services = Awaited<ReturnType<typeof startServices>>;

/**
 * Starts the data layer, which does not depend on React. It resolves once the stored state is
 * restored, without waiting for the network.
 */
export async function startServices(options: ServicesOptions) {
  const {
    nativeModules,
    isForeground = true,
    offlineGracePeriodMs = OFFLINE_GRACE_PERIOD_MS,
  } = options;
  const store = createStore();
  const queryClient = createQueryClient();
  const cache = createCache(queryClient);
  const persistence = createPersistence(nativeModules.storage, store, cache);
  const notifier = createNotifier(nativeModules, store);
  const session = createSession({ ...options, store, cache, persistence, notifier });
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
  store.dispatch(foregroundChanged(isForeground));
  await persistence.start();
  await session.restore();
  const unsubscribers = [
    unsubscribeFromNetwork,
    notifier.start(),
    watchPermission(nativeModules.permissions, store),
    nativeModules.notifications.setResponseHandler(createResponseHandler(store, persistence)),
  ];

  return {
    store,
    queryClient,
    cache,
    session,
    serverUrl: options.serverUrl,
    handleForeground() {
      store.dispatch(foregroundChanged(true));
      session.reconnect();
      offlineWatcher.resetGracePeriod();
    },
    /** The system can end a background process without notice, so pending writes go out now. */
    handleBackground() {
      store.dispatch(foregroundChanged(false));
      return persistence.flush();
    },
    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      session.stop();
      offlineWatcher.stop();
      persistence.stop();
    },
  };
}
