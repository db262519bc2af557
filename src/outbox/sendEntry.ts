import type { Api } from '../api/api';
import type { AttachmentFields } from '../transfers/uploader';
import type { OutboxEntry, QueuedConfirmation, QueuedMessage, QueuedReadMarker } from './entries';
import type { SendContext } from './sendContext';
import { sendHandoverStep, sendTick } from './sendWorkEntry';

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
  const { text, mentions, replyTo, important } = entry;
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

async function sendConfirmation(
  { roomId, messageId, confirmedAt }: QueuedConfirmation,
  { api, cache, sync }: SendContext
) {
  await api.messages.confirm(messageId, { confirmedAt });
  if (cache.getRoom(roomId)?.unconfirmedMessageIds?.includes(messageId)) {
    await sync.pullUserChanges();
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
    case 'handoverStep':
      return sendHandoverStep(entry, context);
    case 'tick':
      return sendTick(entry, context);
    case 'confirmation':
      return sendConfirmation(entry, context);
    case 'readMarker':
      return sendReadMarker(entry, context);
    case 'language':
      return context.onAccount(await context.api.account.update({ language: entry.language }));
  }
}
