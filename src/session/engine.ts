import { createApi } from '../api/api';
import type { User } from '../api/types';
import type { Cache } from '../cache/cache';
import { createCallEngine } from '../calls/callEngine';
import { startDraftCleanup } from '../cards/draftCleanup';
import { startOutboxWorker } from '../outbox/outboxWorker';
import { sendEntry } from '../outbox/sendEntry';
import type { Notifier } from '../push/notifier';
import { createTokenRegistration } from '../push/pushToken';
import { isObsolete } from '../push/withdrawalRules';
import { startActivity } from '../realtime/activity';
import { createChannel } from '../realtime/channel';
import type { RealtimeSocket } from '../realtime/socket';
import { createSync } from '../realtime/sync';
import type { Persistence } from '../services/persistence';
import type { ServicesOptions } from '../services/services';
import type { AppStore } from '../services/store';
import { socketChanged } from '../state/deviceSlice';
import { quotedMessageDeleted } from '../state/draftsSlice';
import { selectSessionStatus, userReceived } from '../state/sessionSlice';
import { startShareContextPublisher } from '../transfers/shareContext';
import { startShareReceiver } from '../transfers/shareReceiver';
import { startTransfers } from './transfers';

export interface EngineDependencies extends ServicesOptions {
  store: AppStore;
  cache: Cache;
  persistence: Persistence;
  notifier: Notifier;
}

interface EngineSession {
  token: string;
  user: User;
  onUnauthorized(): void;
  /** Called when the server was restored from a backup. The cache is then invalid. */
  onEpochChanged(): void;
}

export type Engine = ReturnType<typeof createEngine>;

/** Wires together what lives as long as one session: API, socket, sync, transfers and outbox. */
export function createEngine(
  dependencies: EngineDependencies,
  { token, user, onUnauthorized, onEpochChanged }: EngineSession
) {
  const { nativeModules, serverUrl, fetch, createSocket, store, cache, persistence, notifier } =
    dependencies;
  const api = createApi({ serverUrl, fetch, token, onUnauthorized });
  const sync = createSync({
    api,
    cache,
    userId: user.id,
    onAccount: applyAccount,
    onEpochChanged,
    onMessageDeleted: removeDeletedContent,
    onRoomRemoved: roomId => void notifier.withdrawMatching(target => target.roomId === roomId),
    onResynced: () =>
      void notifier.withdrawMatching(target => isObsolete(target, cache.getOverview())),
  });
  const transfers = startTransfers(dependencies, api, token);
  const shareReceiver = startShareReceiver(nativeModules.shareTarget, store, transfers);
  const stopShareContextPublisher = startShareContextPublisher(dependencies);
  const stopDraftCleanup = startDraftCleanup(store, nativeModules.files);
  const registerPushToken = createTokenRegistration(api, nativeModules.notifications);
  const outboxWorker = startOutboxWorker({
    store,
    send: (entry, signal) =>
      sendEntry(entry, {
        api,
        cache,
        sync,
        uploader: transfers.uploader,
        signal,
        onAccount: applyAccount,
      }),
    waitUntilStored: persistence.flushOutbox,
  });
  const { channel, receiveEvent, setConnected } = createChannel((eventName, payload) =>
    socket.emitWithAck(eventName, payload)
  );
  const activity = startActivity({ channel, cache, store, userId: user.id });
  const calls = createCallEngine({ channel, store, cache, nativeModules });
  const socket: RealtimeSocket = createSocket({
    serverUrl,
    token,
    onChange(change) {
      sync.receiveChange(change);
      activity.receiveChange(change);
    },
    onNotification: notifier.receiveNotification,
    onEvent: receiveEvent,
    onUnauthorized,
    onConnectionChange(isConnected) {
      store.dispatch(socketChanged(isConnected));
      setConnected(isConnected);
      if (isConnected) {
        sync.resync();
        outboxWorker.retryNow();
        registerPushToken();
      }
    },
  });

  function isOnboarded() {
    return selectSessionStatus(store.getState()) === 'signedIn';
  }

  /** Removes a deleted message from what this device holds outside the cache. */
  function removeDeletedContent(messageId: string, attachmentIds: string[]) {
    store.dispatch(quotedMessageDeleted(messageId));
    void notifier.withdrawMatching(target => target.messageId === messageId);
    for (const id of attachmentIds) {
      transfers.mediaCache
        .removeAttachment(id)
        .catch((error: unknown) => console.warn(`attachment ${id} was not removed`, error));
    }
  }

  function addOwnProfile({ id, displayName, avatarId, status, version }: User) {
    cache.addProfiles([{ id, displayName, avatarId, status, version }]);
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
    activity,
    calls,
    sync,
    transfers,
    shareReceiver,
    applyAccount,
    reconnect,
    stop() {
      calls.stop();
      outboxWorker.stop();
      shareReceiver.stop();
      stopShareContextPublisher();
      stopDraftCleanup();
      transfers.stop();
      sync.stop();
      activity.stop();
      socket.disconnect();
      api.close();
    },
  };
}
