import { createApi } from '../api/api';
import { ApiError } from '../api/errors';
import type { Schemas, User } from '../api/types';
import { queueLanguage } from '../outbox/outboxSlice';
import { storageAccessed } from '../state/deviceSlice';
import { preferencesChanged } from '../state/preferencesSlice';
import {
  accountDataCleared,
  epochChanged,
  ownerSet,
  sessionRevoked,
  sessionStarted,
} from '../state/sessionSlice';
import { createEngine, type Engine, type EngineDependencies } from './engine';
import { createTokenRevoker } from './tokenRevoker';

export interface Credentials {
  email: string;
  password: string;
}

/** Starts and ends sessions, and holds the current one's engine. */
export function createSession(dependencies: EngineDependencies) {
  const { nativeModules, serverUrl, fetch, store, cache, persistence, notifier } = dependencies;
  const { tokenStore, signedOutTokenStore, device, files, shareTarget } = nativeModules;
  const publicApi = createApi({ serverUrl, fetch });
  const deviceFields = { deviceName: device.name, platform: device.platform };
  const tokenRevoker = createTokenRevoker(signedOutTokenStore, token =>
    createApi({ serverUrl, fetch, token }).auth.signOut()
  );
  let current: { token: string; engine: Engine } | undefined;

  function reportTokenAccess(hasFailed: boolean) {
    store.dispatch(storageAccessed({ key: 'token', hasFailed }));
  }

  function startEngine(token: string, user: User) {
    const engine = createEngine(dependencies, {
      token,
      user,
      onUnauthorized: handleRevocation,
      onEpochChanged: () => restartWithEmptyCache(token),
    });
    current = { token, engine };
    store.dispatch(sessionStarted(user));
    engine.reconnect();
  }

  function stopEngine() {
    current?.engine.stop();
    current = undefined;
  }

  /** A new engine has none of the old one's retained changes or pending responses. */
  function restartWithEmptyCache(token: string) {
    stopEngine();
    store.dispatch(epochChanged());
    cache.reset();
    const { user } = store.getState().session;
    if (user) {
      startEngine(token, user);
    }
  }

  async function clearAccountData() {
    stopEngine();
    store.dispatch(accountDataCleared());
    cache.clear();
    await Promise.all([
      persistence.rewriteAccountData(),
      tokenStore.clearToken().catch(() => reportTokenAccess(true)),
      notifier.withdrawMatching(() => true),
      Promise.all([files.wipe(), shareTarget.clearContext()]).catch((error: unknown) =>
        console.warn('account files were not removed', error)
      ),
    ]);
  }

  function handleRevocation() {
    void clearAccountData();
    store.dispatch(sessionRevoked());
  }

  async function startSession({ token, user }: Schemas['Session']) {
    stopEngine();
    // This repeats a failed read of the stored user, who owns the outbox.
    await persistence.flush();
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
    // `restore` discards a token without a stored user, so both are stored before the session shows.
    store.dispatch(ownerSet(user));
    await persistence.flush();
    startEngine(token, user);
    tokenRevoker.revokePendingTokens();
    const { language } = store.getState().preferences;
    if (language !== user.language) {
      store.dispatch(queueLanguage(language));
    }
  }

  return {
    /** Resumes the stored session, if there is one. */
    async restore() {
      tokenRevoker.revokePendingTokens();
      let token: string | null;
      try {
        token = await tokenStore.getToken();
      } catch {
        // The outbox is kept, and is sent if the same user signs in again.
        reportTokenAccess(true);
        return;
      }
      const { user } = store.getState().session;
      const isUserUnreadable = store.getState().device.failedStorageKeys.includes('user');
      if (token && user) {
        startEngine(token, user);
      } else if ((token || user) && !isUserUnreadable) {
        // For example, the iOS keychain outlives an uninstall.
        await clearAccountData();
      }
    },

    startSession,

    /** A linked computer adopts the account's language, which the phone's notifications use. */
    async startLinkedSession(session: Schemas['Session']) {
      store.dispatch(preferencesChanged({ language: session.user.language }));
      await startSession(session);
    },

    async signUp(credentials: Credentials) {
      const { language } = store.getState().preferences;
      await startSession(
        await publicApi.auth.signUp({ ...credentials, ...deviceFields, language })
      );
    },

    async signIn(credentials: Credentials) {
      await startSession(await publicApi.auth.signIn({ ...credentials, ...deviceFields }));
    },

    /** Works offline. The token is revoked when a connection returns, also after a restart. */
    async signOut() {
      await Promise.all([current && tokenRevoker.addToken(current.token), clearAccountData()]);
    },

    async deleteAccount(body: Schemas['DeleteAccountRequest']) {
      // The deletion revokes the session, which would abort a request of the engine's client.
      const api = createApi({ serverUrl, fetch, token: current?.token });
      await api.account.delete(body);
      await clearAccountData();
    },

    desktopLinks: publicApi.desktopLinks,
    startRecovery: publicApi.auth.startRecovery,

    getEngine(): Engine {
      if (!current) {
        throw new ApiError({ code: 'unauthorized', message: 'no session is active' });
      }
      return current.engine;
    },

    findEngine: (): Engine | undefined => current?.engine,
    reconnect() {
      tokenRevoker.revokePendingTokens();
      current?.engine.reconnect();
    },
    stop: stopEngine,
  };
}
