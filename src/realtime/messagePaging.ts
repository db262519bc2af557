import type { Api } from '../api/api';
import type { Cache } from '../cache/cache';
import { appendPage, coversSeq, prependPage, type MessageHistory } from '../cache/messageHistory';
import { fetchMessagePage, splitProfiles, type MessageListName } from '../cache/roomCollections';

interface MessagePagingOptions {
  api: Api;
  cache: Cache;
  roomId: string;
  /** Called after a page is stored, which can be older than the changes that have arrived. */
  onPageStored(): void;
}

/** Extends a room's message lists, and moves its window. */
export function createMessagePaging({ api, cache, roomId, onPageStored }: MessagePagingOptions) {
  /** Advances with each move of the window, so that the response to an earlier one is ignored. */
  let windowVersion = 0;

  function closeWindow() {
    windowVersion += 1;
    cache.removeCollections(roomId, 'window');
  }

  /** A window that reaches the newest message becomes the room's history. */
  function storeWindow(range: MessageHistory) {
    cache.setCollection(roomId, range.hasNewer ? 'window' : 'messages', range);
    if (!range.hasNewer) {
      closeWindow();
    }
    onPageStored();
  }

  return {
    closeWindow,

    /** Makes the history or the window hold the messages around `seq`. */
    async jumpToSeq(seq: number) {
      windowVersion += 1;
      const version = windowVersion;
      const history = cache.getCollection(roomId, 'messages');
      const range = cache.getCollection(roomId, 'window');
      if (range && coversSeq(range, seq)) {
        return;
      }
      if (history && coversSeq(history, seq)) {
        closeWindow();
        return;
      }
      const { value, users } = splitProfiles(await api.messages.list(roomId, { around: seq }));
      if (version === windowVersion && cache.getRoom(roomId)) {
        cache.addProfiles(users);
        storeWindow(value);
      }
    },

    async loadOlderMessages(name: MessageListName = 'messages') {
      const getFirstSeq = () => cache.getCollection(roomId, name)?.messages[0]?.seq;
      if (!cache.getCollection(roomId, name)) {
        return;
      }
      const before = getFirstSeq();
      const page = await fetchMessagePage(api, roomId, name, before);
      if (getFirstSeq() === before) {
        cache.addProfiles(page.users);
        cache.updateCollection(roomId, name, list => prependPage(list, page));
        onPageStored();
      }
    },

    async loadNewerMessages() {
      const after = cache.getCollection(roomId, 'window')?.messages.at(-1)?.seq;
      if (after === undefined) {
        return;
      }
      const page = await api.messages.list(roomId, { after });
      const range = cache.getCollection(roomId, 'window');
      if (range?.messages.at(-1)?.seq === after) {
        cache.addProfiles(page.users);
        storeWindow(appendPage(range, page));
      }
    },
  };
}
