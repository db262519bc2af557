import type { Cache } from '../cache/cache';
import { sortRooms } from '../cache/overview';
import type { ShareChat } from '../native/shareTarget';
import type { EngineDependencies } from '../session/engine';
import { watchState } from '../state/watchState';

export const PUBLISH_DELAY_MS = 500;

function listChats(cache: Cache): ShareChat[] {
  const profiles = cache.getProfiles();
  return sortRooms(cache.getOverview()?.rooms ?? {})
    .filter(({ peerId }) => !(peerId && profiles[peerId]?.deleted))
    .map(({ id, type, name, peerId }) => ({
      roomId: id,
      title: (peerId ? profiles[peerId]?.displayName : name) ?? '',
      isGroup: type === 'group',
    }));
}

/** Keeps the share extension's chat list and language current. Returns the function that stops. */
export function startShareContextPublisher({
  nativeModules,
  serverUrl,
  cache,
  store,
}: EngineDependencies) {
  const { shareTarget } = nativeModules;
  let publishedJson: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function publishChanges() {
    timer = undefined;
    const chats = listChats(cache);
    const { language } = store.getState().preferences;
    const json = JSON.stringify({ chats, language });
    if (json !== publishedJson) {
      await Promise.all([
        shareTarget.publishContext({ serverUrl, chats }),
        shareTarget.publishLanguage(language),
      ]);
      publishedJson = json;
    }
  }

  function schedulePublication() {
    timer ??= setTimeout(() => {
      publishChanges().catch((error: unknown) =>
        console.warn('the share context was not published', error)
      );
    }, PUBLISH_DELAY_MS);
  }

  const unsubscribers = [
    cache.subscribe(schedulePublication),
    watchState(store, state => state.preferences.language, schedulePublication),
  ];
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    clearTimeout(timer);
  };
}
