import type { Api } from '../api/api';
import type { User } from '../api/types';
import type { Cache } from '../cache/cache';
import type { Sync } from '../realtime/sync';
import type { OutboxEntry, QueuedMessage, QueuedReadMarker } from './entries';

interface SendContext {
  api: Api;
  cache: Cache;
  sync: Sync;
  onAccount(user: User): void;
}

async function sendMessage({ id, roomId, text }: QueuedMessage, { api, cache, sync }: SendContext) {
  const message = await api.messages.send(roomId, { clientMessageId: id, text });
  if (cache.getRoom(roomId)) {
    // The message needs a history to appear in. It is delivered even if that fails to load.
    await Promise.allSettled([sync.loadCollection(roomId, 'messages')]);
    sync.getRoomSync(roomId).receiveSentMessage(message);
  }
}

async function sendReadMarker(
  { roomId, seq }: QueuedReadMarker,
  { api, cache, sync }: SendContext
) {
  await api.rooms.setReadMarker(roomId, { seq });
  if ((cache.getRoom(roomId)?.lastReadSeq ?? seq) < seq) {
    await sync.pullUserChanges();
  }
}

/**
 * Sends an entry, which is safe to repeat. It resolves once the cache shows the result, so that
 * removing the entry changes nothing on screen.
 */
export async function sendEntry(entry: OutboxEntry, context: SendContext): Promise<void> {
  switch (entry.kind) {
    case 'message':
      return sendMessage(entry, context);
    case 'readMarker':
      return sendReadMarker(entry, context);
    case 'language':
      return context.onAccount(await context.api.account.update({ language: entry.language }));
  }
}
