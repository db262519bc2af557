import type { Message, MessagePreview } from '../api/types';

/** Creates the quote of `message` that a draft or a queued reply shows. */
export function createMessagePreview(message: Message): MessagePreview {
  const { id, seq, senderId, kind, text, mentions, attachments = [], deletedForAll } = message;
  return {
    id,
    seq,
    senderId,
    kind,
    text,
    mentions,
    attachment: attachments[0],
    attachmentCount: attachments.length,
    deletedForAll,
  };
}
