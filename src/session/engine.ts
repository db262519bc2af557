import { createApi } from '../api/api';
import type { User } from '../api/types';
import type { Cache } from '../cache/cache';
import { startOutboxWorker } from '../outbox/outboxWorker';
import { sendEntry } from '../outbox/sendEntry';
import { createSync } from '../realtime/sync';
import { socketChanged } from '../state/deviceSlice';
import type { Persistence } from '../state/persistence';
import type { ServicesOptions } from '../state/services';
import { selectSessionStatus, userReceived } from '../state/sessionSlice';
import type { AppStore } from '../state/store';

export interface EngineDependencies extends ServicesOptions {
  store: AppStore;
  cache: Cache;
  persistence: Persistence;
}

interface EngineSession {
  token: string;
  user: User;
  onUnauthorized(): void;
}

export type Engine = ReturnType<typeof createEngine>;

/** Wires together what lives as long as one session: API client, socket, sync and outbox worker. */
export function createEngine(
  dependencies: EngineDependencies,
  { token, user, onUnauthorized }: EngineSession
) {
  const { serverUrl, fetch, createSocket, store, cache, persistence } = dependencies;
  const api = createApi({ serverUrl, fetch, token, onUnauthorized });
  const sync = createSync({ api, cache, userId: user.id, onAccount: applyAccount });
  const outboxWorker = startOutboxWorker({
    store,
    send: entry => sendEntry(entry, { api, cache, sync, onAccount: applyAccount }),
    waitUntilStored: persistence.flushOutbox,
  });
  const socket = createSocket({
    serverUrl,
    token,
    onChange: sync.receiveChange,
    onUnauthorized,
    onConnectionChange(isConnected) {
      store.dispatch(socketChanged(isConnected));
      if (isConnected) {
        sync.resync();
        outboxWorker.retryNow();
      }
    },
  });

  function isOnboarded() {
    return selectSessionStatus(store.getState()) === 'signedIn';
  }

  function addOwnProfile({ id, displayName, status, version }: User) {
    cache.addProfiles([{ id, displayName, status, version }]);
  }

  function applyAccount(account: User) {
    const wasOnboarded = isOnboarded();
    addOwnProfile(account);
    store.dispatch(userReceived(account));
    if (!wasOnboarded && isOnboarded()) {
      reconnect();
    }
  }

  /**
   * Replaces the socket. After a suspension or a change of network it can be dead and still look
   * connected until its ping times out.
   */
  function reconnect() {
    if (!store.getState().device.isNetworkOnline) {
      socket.disconnect();
      return;
    }
    outboxWorker.retryNow();
    if (isOnboarded()) {
      socket.connect();
    } else {
      // Onboarding has no socket, and the email is verified in another app. Its screen has a
      // manual refresh, which reports failures.
      api.account.get().then(applyAccount, () => undefined);
    }
  }

  addOwnProfile(user);

  return {
    api,
    sync,
    applyAccount,
    reconnect,
    stop() {
      outboxWorker.stop();
      sync.stop();
      socket.disconnect();
      api.close();
    },
  };
}
