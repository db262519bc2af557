import type { Api } from '../api/api';
import { awaitsConfirmation } from '../cache/overview';
import type { AttachmentFields } from '../transfers/uploader';
import type {
  OutboxEntry,
  QueuedConfirmation,
  QueuedEdit,
  QueuedMessage,
  QueuedReaction,
  QueuedReadMarker,
} from './entries';
import type { SendContext } from './sendContext';
import { sendAlbumPhoto, sendHandoverStep, sendTick } from './sendWorkEntry';

function postMessage(api: Api, entry: QueuedMessage, attachments: AttachmentFields) {
  const { id: clientMessageId, roomId, handover, approval } = entry;
  if (handover) {
    const { title, details, assigneeId, dueAt } = handover;
    const { attachmentIds } = attachments;
    return api.handovers.create(roomId, {
      clientMessageId,
      title,
      details,
      assigneeId,
      dueAt,
      attachmentIds,
    });
  }
  if (approval) {
    const { subject, description, approverIds } = approval;
    return api.approvals.create(roomId, {
      clientMessageId,
      subject,
      description,
      approverIds,
      ...attachments,
    });
  }
  const { text, mentions, replyTo, important, voice, forwardedFrom } = entry;
  if (forwardedFrom) {
    return api.messages.send(roomId, { clientMessageId, forwardedFromId: forwardedFrom.id });
  }
  if (voice) {
    const { attachmentIds } = attachments;
    return api.messages.send(roomId, {
      clientMessageId,
      replyToId: replyTo?.id,
      voice,
      attachmentIds,
    });
  }
  const body = { clientMessageId, text, mentions, replyToId: replyTo?.id, important };
  return api.messages.send(roomId, { ...body, ...attachments });
}

async function sendMessage(
  entry: QueuedMessage,
  { api, cache, sync, uploader, signal }: SendContext
) {
  const { roomId, files = [] } = entry;
  const message = await uploader.sendWithFiles(files, signal, attachments =>
    postMessage(api, entry, attachments)
  );
  if (cache.getRoom(roomId)) {
    // The message needs a history to appear in. It is delivered even if that fails to load.
    await Promise.allSettled([sync.loadCollection(roomId, 'messages')]);
    sync.getRoomSync(roomId).receiveSentMessage(message);
  }
  if (entry.handover || entry.approval) {
    // The card's task is in the user's log.
    await sync.pullAfterWrite();
  }
}

async function sendMessageUpdate(
  entry: QueuedReaction | QueuedEdit,
  { api, cache, sync }: SendContext
) {
  const { roomId, messageId } = entry;
  await (entry.kind === 'reaction'
    ? api.messages.setReaction(messageId, { type: entry.type })
    : api.messages.edit(messageId, { text: entry.text, mentions: entry.mentions }));
  // The response has no position in the room's log, so it could overwrite a later change.
  if (cache.getRoom(roomId)) {
    await sync.getRoomSync(roomId).pull();
  }
}

async function sendConfirmation(
  { roomId, messageId, confirmedAt }: QueuedConfirmation,
  { api, cache, sync }: SendContext
) {
  await api.messages.confirm(messageId, { confirmedAt });
  const overview = cache.getOverview();
  if (overview && awaitsConfirmation(overview, roomId, messageId)) {
    await sync.pullUserChanges();
  }
}

async function sendReadMarker(
  { roomId, seq, epoch }: QueuedReadMarker,
  { api, cache, sync }: SendContext
) {
  await api.rooms.setReadMarker(roomId, { seq, epoch });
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
    case 'reaction':
    case 'edit':
      return sendMessageUpdate(entry, context);
    case 'handoverStep':
      return sendHandoverStep(entry, context);
    case 'tick':
      return sendTick(entry, context);
    case 'albumPhoto':
      return sendAlbumPhoto(entry, context);
    case 'confirmation':
      return sendConfirmation(entry, context);
    case 'readMarker':
      return sendReadMarker(entry, context);
    case 'language':
      return context.onAccount(await context.api.account.update({ language: entry.language }));
  }
}
