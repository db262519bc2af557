import { createApi } from '../api/api';
import { ApiError } from '../api/errors';
import type { Schemas, User } from '../api/types';
import { queueLanguage } from '../outbox/outboxSlice';
import { storageAccessed } from '../state/deviceSlice';
import { accountDataCleared, sessionRevoked, sessionStarted } from '../state/sessionSlice';
import { createEngine, type Engine, type EngineDependencies } from './engine';

export interface Credentials {
  email: string;
  password: string;
}

/** Starts and ends sessions, and holds the current one's engine. */
export function createSession(dependencies: EngineDependencies) {
  const { nativeModules, serverUrl, fetch, store, cache, persistence } = dependencies;
  const { tokenStore, device } = nativeModules;
  const publicApi = createApi({ serverUrl, fetch });
  const deviceFields = { deviceName: device.name, platform: device.platform };
  let current: { token: string; engine: Engine } | undefined;

  function reportTokenAccess(hasFailed: boolean) {
    store.dispatch(storageAccessed({ key: 'token', hasFailed }));
  }

  function startEngine(token: string, user: User) {
    const engine = createEngine(dependencies, { token, user, onUnauthorized: handleRevocation });
    current = { token, engine };
    store.dispatch(sessionStarted(user));
    engine.reconnect();
  }

  function stopEngine() {
    current?.engine.stop();
    current = undefined;
  }

  async function clearAccountData() {
    stopEngine();
    store.dispatch(accountDataCleared());
    cache.clear();
    await Promise.all([
      persistence.rewriteAccountData(),
      tokenStore.clearToken().catch(() => reportTokenAccess(true)),
    ]);
  }

  function handleRevocation() {
    void clearAccountData();
    store.dispatch(sessionRevoked());
  }

  async function startSession({ token, user }: Schemas['Session']) {
    stopEngine();
    if (store.getState().session.user?.id !== user.id) {
      await clearAccountData();
    }
    try {
      await tokenStore.setToken(token);
    } catch (cause) {
      const message = 'the session token could not be stored';
      throw new ApiError({ code: 'device_storage_failed', message, cause });
    }
    reportTokenAccess(false);
    startEngine(token, user);
    const { language } = store.getState().preferences;
    if (language !== user.language) {
      store.dispatch(queueLanguage(language));
    }
  }

  return {
    /** Resumes the stored session, if there is one. */
    async restore() {
      let token: string | null;
      try {
        token = await tokenStore.getToken();
      } catch {
        // The outbox is kept, and is sent if the same user signs in again.
        reportTokenAccess(true);
        return;
      }
      const { user } = store.getState().session;
      if (token && user) {
        startEngine(token, user);
      } else if (token || user) {
        // For example, the iOS keychain outlives an uninstall.
        await clearAccountData();
      }
    },

    startSession,

    async signUp(credentials: Credentials) {
      const { language } = store.getState().preferences;
      await startSession(
        await publicApi.auth.signUp({ ...credentials, ...deviceFields, language })
      );
    },

    async signIn(credentials: Credentials) {
      await startSession(await publicApi.auth.signIn({ ...credentials, ...deviceFields }));
    },

    /** Works offline. The server then keeps the device listed, but its token exists nowhere. */
    async signOut() {
      const token = current?.token;
      const cleared = clearAccountData();
      if (token) {
        createApi({ serverUrl, fetch, token })
          .auth.signOut()
          .catch(() => undefined);
      }
      await cleared;
    },

    startRecovery: publicApi.auth.startRecovery,

    getEngine(): Engine {
      if (!current) {
        throw new ApiError({ code: 'unauthorized', message: 'no session is active' });
      }
      return current.engine;
    },

    reconnect: () => current?.engine.reconnect(),
    stop: stopEngine,
  };
}
